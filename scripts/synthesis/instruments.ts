import {
  convertNoteToHz,
  createFilter,
  createNoise,
  createPhasor,
  getAttack,
  getDecay,
  getSine,
  renderSound,
  type Signal,
} from './signal';

/** A saturated sine with a short pitch drop. The saturation adds the harmonics that a phone speaker can play. */
export function synthesizeBass({ midiNote = 29, decaySeconds = 0.42, drive = 3 }) {
  const advancePhase = createPhasor();
  return renderSound(decaySeconds * 3.2, (seconds) => {
    const phase = advancePhase(convertNoteToHz(midiNote) * (1 + 0.9 * getDecay(seconds, 0.012)));
    return (
      Math.tanh(drive * (getSine(phase) + 0.25 * getSine(2 * phase)) * getDecay(seconds, decaySeconds)) *
      getDecay(seconds, decaySeconds * 3)
    );
  });
}

/** A strummed two-operator FM electric piano chord with stereo tremolo. */
export function synthesizeKeys({ midiNotes = [60], decaySeconds = 1.1, brightness = 0.22, modulatorRatio = 1 }) {
  const createChannel =
    (side: number): Signal =>
    (seconds) =>
      (1 + 0.18 * side * getSine(4.4 * seconds)) *
      midiNotes.reduce((sum, midiNote, index) => {
        const age = seconds - index * 0.006;
        const cycles = convertNoteToHz(midiNote) * age;
        const modulation =
          brightness * getSine(cycles * modulatorRatio) * getDecay(age, 0.5) +
          0.02 * getSine(cycles * 14) * getDecay(age, 0.02);
        return sum + getSine(cycles + modulation) * getAttack(age, 0.003) * getDecay(age, decaySeconds);
      }, 0);
  return renderSound(decaySeconds * 2.2, createChannel(-1), createChannel(1));
}

/** A sung vowel: a band-limited sawtooth with vibrato through formant filters. */
export function synthesizeVowel({ midiNote = 65, formantsHz = [760, 1180, 2850], durationSeconds = 0.55 }) {
  const advancePhase = createPhasor();
  const filters = formantsHz.map(() => createFilter('bandpass', 7));
  return renderSound(durationSeconds, (seconds) => {
    const bendSemitones = 0.25 * getSine(5.5 * seconds) * getAttack(seconds, 0.3) - 1.5 * getDecay(seconds, 0.035);
    const phase = advancePhase(convertNoteToHz(midiNote + bendSemitones));
    let source = 0;
    for (let harmonic = 1; harmonic <= 16; harmonic++) source += getSine(phase * harmonic) / harmonic;
    const vowel = filters.reduce(
      (sum, filter, index) => sum + filter(source, formantsHz[index]) / (index + 1),
      0.15 * getSine(phase),
    );
    return vowel * getAttack(seconds, 0.025) * getDecay(seconds, durationSeconds * 0.7);
  });
}

/** One electric piano note with a different chorus voice on each side, for playing chords with Keys. */
export function synthesizePiano({ midiNote = 65, decaySeconds = 1.5 }) {
  const getTone = (cycles: number, seconds: number) =>
    getSine(
      cycles + 0.3 * getSine(cycles) * getDecay(seconds, 0.7) + 0.025 * getSine(7 * cycles) * getDecay(seconds, 0.04),
    );
  const createChannel =
    (side: number): Signal =>
    (seconds) => {
      const cycles = convertNoteToHz(midiNote) * seconds;
      const tone = getTone(cycles, seconds) + 0.45 * getTone(cycles * (1 + 0.003 * side), seconds);
      return (
        tone * (1 + 0.15 * side * getSine(4.4 * seconds)) * getAttack(seconds, 0.003) * getDecay(seconds, decaySeconds)
      );
    };
  return renderSound(decaySeconds * 1.8, createChannel(-1), createChannel(1));
}

/** One note of a string section: band-limited sawtooth waves, each with its own tuning and vibrato. */
export function synthesizeStrings({ midiNote = 65, durationSeconds = 3.2 }) {
  const createChannel = (detuneSemitones: number[]): Signal => {
    const phasors = detuneSemitones.map(createPhasor);
    const removeHighs = createFilter('lowpass');
    return (seconds) => {
      let sum = 0;
      for (const [index, detune] of detuneSemitones.entries()) {
        const phase = phasors[index](convertNoteToHz(midiNote + detune + 0.07 * getSine((5.2 + 6 * detune) * seconds)));
        for (let harmonic = 1; harmonic <= 20; harmonic++) sum += getSine(harmonic * (phase + 9 * detune)) / harmonic;
      }
      return removeHighs(sum, 2600) * getAttack(seconds, 0.25);
    };
  };
  return renderSound(durationSeconds, createChannel([-0.11, 0, 0.07]), createChannel([-0.06, 0, 0.12]));
}

/** Noise that swells while its band rises. */
export function synthesizeRiser({ durationSeconds = 2 }) {
  const createChannel = (seed: number): Signal => {
    const getNoise = createNoise(seed);
    const filterNoise = createFilter('bandpass', 2.5);
    return (seconds) => filterNoise(getNoise(), 400 * 20 ** (seconds / durationSeconds)) * (seconds / durationSeconds);
  };
  return renderSound(durationSeconds, createChannel(9), createChannel(10));
}
