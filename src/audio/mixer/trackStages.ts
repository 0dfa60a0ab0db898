import type { LaneName } from '@/src/model/mixer';
import type { Track } from '@/src/model/project';
import { getLane } from '@/src/sequencing/automation';

export const EFFECT_NAMES = ['reverb', 'delay'] as const;

export type EffectName = (typeof EFFECT_NAMES)[number];
/** A part of a channel strip that has its own nodes. An effect's name stands for the send to it. */
export type StripStage = 'lowpass' | 'highpass' | 'pan' | 'volume' | EffectName;

const stagesByTrack = new WeakMap<Track, readonly StripStage[]>();

function findStages(track: Track): StripStage[] {
  const hasSign = (laneName: LaneName, sign: number) =>
    (getLane(track, laneName) ?? [{ value: track[laneName] }]).some(({ value }) => Math.sign(value) === sign);
  const usage: [StripStage, boolean][] = [
    ['lowpass', hasSign('filter', -1)],
    ['highpass', hasSign('filter', 1)],
    ['pan', track.pan !== 0],
    ['volume', getLane(track, 'volume') !== null],
    ['reverb', hasSign('reverbSend', 1)],
    ['delay', hasSign('delaySend', 1)],
  ];
  return usage.flatMap(([stage, isUsed]) => (isUsed ? stage : []));
}

/** Returns the stages that change the sound of `track` anywhere in the song. A static volume needs none. */
export function getTrackStages(track: Track): readonly StripStage[] {
  const stages = stagesByTrack.get(track) ?? findStages(track);
  stagesByTrack.set(track, stages);
  return stages;
}

export function isEffectName(stage: StripStage): stage is EffectName {
  return EFFECT_NAMES.some((effectName) => effectName === stage);
}

export function hasSend(track: Track, effectName: EffectName): boolean {
  return getTrackStages(track).includes(effectName);
}

/** Returns the part of the volume that an export applies to the voices. The strip applies a volume lane. */
export function getStaticVolume(track: Track): number {
  return getLane(track, 'volume') ? 1 : track.volume;
}
