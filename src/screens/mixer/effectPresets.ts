import type { Project } from '@/src/model/project';

export interface EffectPreset<Settings> {
  name: string;
  settings: Settings;
}

export const REVERB_PRESETS: EffectPreset<Project['reverb']>[] = [
  { name: 'Booth', settings: { decaySeconds: 0.4 } },
  { name: 'Room', settings: { decaySeconds: 0.9 } },
  { name: 'Plate', settings: { decaySeconds: 1.8 } },
  { name: 'Hall', settings: { decaySeconds: 3 } },
];

export const DELAY_PRESETS: EffectPreset<Project['delay']>[] = [
  { name: 'Slap', settings: { timeTicks: 240, feedback: 0 } },
  { name: 'Echo', settings: { timeTicks: 480, feedback: 0.3 } },
  { name: 'Dotted', settings: { timeTicks: 720, feedback: 0.35 } },
  { name: 'Dub', settings: { timeTicks: 960, feedback: 0.65 } },
];

export const DELAY_TIMES = [
  { value: 240, label: '1/16' },
  { value: 320, label: '1/8T' },
  { value: 360, label: 'dotted 1/16' },
  { value: 480, label: '1/8' },
  { value: 640, label: '1/4T' },
  { value: 720, label: 'dotted 1/8' },
  { value: 960, label: '1/4' },
  { value: 1280, label: '1/2T' },
  { value: 1440, label: 'dotted 1/4' },
];

export function formatDecay(decaySeconds: number): string {
  return `${decaySeconds.toFixed(1)} s`;
}

/** A backup may hold a time that is no note value. */
export function formatDelayTime(timeTicks: number): string {
  return DELAY_TIMES.find(({ value }) => value === timeTicks)?.label ?? 'custom';
}
