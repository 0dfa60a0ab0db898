import {
  convertNoteToHz,
  createFilter,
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
