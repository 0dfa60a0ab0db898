import { MAX_TUNE_SEMITONES } from '@/src/model/limits';
import { getPadSpeed, type Pad } from '@/src/model/pad';
import { clamp, roundToMultiple } from '@/src/utils/math';

import { describeClamping } from './units';

/** The hardware has no tempo fit, so it is applied for `bpm`: Repitch through the tune, Keep pitch by stretching the files. */
export function applyTempoFit(pad: Pad, bpm: number) {
  const tempoMode = pad.sourceBpm === undefined ? 'off' : pad.tempoMode;
  const speed = getPadSpeed(pad, bpm);
  const exactTune = tempoMode === 'repitch' ? roundToMultiple(12 * Math.log2(speed), 0.01) : pad.tune;
  const fittedPad: Pad = { ...pad, tempoMode: 'off', tune: clamp(exactTune, -MAX_TUNE_SEMITONES, MAX_TUNE_SEMITONES) };
  return {
    pad: fittedPad,
    lengthRatio: tempoMode === 'stretch' ? getPadSpeed(fittedPad, bpm) / speed : 1,
    unsupported: [tempoMode !== 'off' && `Fit to tempo: the pad is in time at ${bpm} BPM only`],
    adjusted: [
      tempoMode === 'repitch' && 'Repitch became tune',
      tempoMode === 'stretch' && 'Keep pitch: the file was stretched',
      fittedPad.tune !== exactTune && describeClamping('Tune'),
    ],
  };
}
