import {
  createFilter,
  createNoise,
  createPhasor,
  getAttack,
  getDecay,
  getSine,
  renderSound,
  type Signal,
} from './signal';

/** A pitched membrane with a beater click: a kick or a tom. */
export function synthesizeDrum({
  frequencyHz = 50,
  sweepRatio = 3.2,
  decaySeconds = 0.11,
  clickLevel = 0.35,
  drive = 2,
}) {
  const advancePhase = createPhasor();
  const getNoise = createNoise(1);
  const filterClick = createFilter('bandpass', 0.8);
  return renderSound(decaySeconds * 4.5, (seconds) => {
    const sweep = 1 + (sweepRatio - 1) * (0.8 * getDecay(seconds, 0.012) + 0.2 * getDecay(seconds, 0.06));
    const body = getSine(advancePhase(frequencyHz * sweep)) * getDecay(seconds, decaySeconds);
    return Math.tanh(drive * body) + clickLevel * filterClick(getNoise(), 2800) * getDecay(seconds, 0.006);
  });
}

export function synthesizeSnare({ frequencyHz = 185, decaySeconds = 0.065, noiseLevel = 1.3, brightnessHz = 9000 }) {
  const advancePhase = createPhasor();
  const getNoise = createNoise(2);
  const [removeLows, removeHighs] = [createFilter('highpass'), createFilter('lowpass')];
  return renderSound(decaySeconds * 5.5, (seconds) => {
    const phase = advancePhase(frequencyHz * (1 + 0.5 * getDecay(seconds, 0.008)));
    const shell = (getSine(phase) + 0.5 * getSine(phase * 1.78)) * getDecay(seconds, decaySeconds * 0.55);
    const noise = removeHighs(removeLows(getNoise(), 1100), brightnessHz) * getDecay(seconds, decaySeconds);
    return Math.tanh(1.1 * shell + noiseLevel * noise);
  });
}

export function synthesizeClap({ centerHz = 1300, decaySeconds = 0.07 }) {
  const createChannel = (seed: number): Signal => {
    const [getCommonNoise, getSideNoise] = [createNoise(3), createNoise(seed)];
    const filterNoise = createFilter('bandpass', 1.2);
    return (seconds) => {
      const bursts = [0, 0.009, 0.019].reduce((sum, onset) => sum + getDecay(seconds - onset, 0.004), 0);
      return (
        filterNoise(getCommonNoise() + 0.5 * getSideNoise(), centerHz) *
        (bursts + 0.9 * getDecay(seconds - 0.028, decaySeconds))
      );
    };
  };
  return renderSound(decaySeconds * 5.5, createChannel(4), createChannel(5));
}

/** Two damped modes: a rim shot, clave or wood block. */
export function synthesizeClick({ frequencyHz = 470, overtoneRatio = 3.6, decaySeconds = 0.016 }) {
  return renderSound(decaySeconds * 7, (seconds) => {
    const modes =
      getSine(frequencyHz * seconds) +
      0.9 * getSine(frequencyHz * overtoneRatio * seconds) * getDecay(seconds, decaySeconds);
    return Math.tanh(2 * modes * getDecay(seconds, decaySeconds));
  });
}

const METAL_FREQUENCIES_HZ = [211, 309, 377, 529, 547, 809];

/** Inharmonic square waves and noise: a hi-hat or, with a long decay and a lower cutoff, a cymbal. */
export function synthesizeCymbal({
  decaySeconds = 0.022,
  cutoffHz = 7200,
  pitchRatio = 1,
  noiseLevel = 1.6,
  isStereo = false,
}) {
  const createChannel = (seed: number): Signal => {
    const getNoise = createNoise(seed);
    const [firstStage, secondStage, removeHighs] = [
      createFilter('highpass', 1),
      createFilter('highpass'),
      createFilter('lowpass'),
    ];
    return (seconds) => {
      const metal = METAL_FREQUENCIES_HZ.reduce(
        (sum, frequencyHz) => sum + Math.sign(getSine(frequencyHz * pitchRatio * seconds)),
        0,
      );
      const tone = secondStage(firstStage(metal + noiseLevel * getNoise(), cutoffHz), cutoffHz * 0.7);
      const envelope = 0.7 * getDecay(seconds, decaySeconds) + 0.3 * getDecay(seconds, decaySeconds / 6);
      return removeHighs(tone, 8000 + 7000 * getDecay(seconds, decaySeconds * 2)) * envelope;
    };
  };
  return renderSound(decaySeconds * 4.5, ...(isStereo ? [6, 7] : [6]).map(createChannel));
}

export function synthesizeShaker({ centerHz = 6500, decaySeconds = 0.03 }) {
  const getNoise = createNoise(8);
  const filterNoise = createFilter('bandpass', 1.6);
  return renderSound(
    decaySeconds * 5.5,
    (seconds) => filterNoise(getNoise(), centerHz) * getAttack(seconds, 0.02) ** 2 * getDecay(seconds, decaySeconds),
  );
}
