import {
  getMaxFrameCount,
  getNominalFrameCount,
  getPlaybackRate,
  getSoundKey,
  resolveLayerSounds,
  type LayerSound,
} from '@/src/audio/layerSound';
import type { ExportOptions } from '@/src/model/exportJob';
import { createKit } from '@/src/model/kit';
import { getMatchingLayers, getPadLabel, type Pad } from '@/src/model/pad';
import type { SampleMap } from '@/src/model/sample';
import { createSong, createTrack, type Song } from '@/src/model/song';
import { createChokeResolver } from '@/src/sequencing/chokes';
import { getBreakpoints, getEndOffset } from '@/src/sequencing/envelope';
import { getTickRange } from '@/src/sequencing/ticks';
import { createTimeline } from '@/src/sequencing/timeline';
import { createVoice, getVoiceGain, scheduleVoices, type Voice } from '@/src/sequencing/voices';
import { createMissingSampleError } from '@/src/storage/sampleRepository';
import { UserError } from '@/src/utils/errors';
import { isYieldDue, yieldIfDue } from '@/src/utils/tasks';

const MAX_NOTE_MINUTES = 15;

/** A distinct layer sound of a job. It is rendered once, for the length of its longest voice. */
export interface RenderRequest {
  key: string;
  sound: LayerSound;
  frameCount: number;
  padIndex: number;
}

/** One layer of one note. */
export interface LayerVoice {
  /** Its `startFrame` counts from the start of the range and is negative for an earlier note. */
  voice: Voice;
  request: RenderRequest;
  /** Length under the envelope, ignoring a pitch LFO. */
  nominalFrameCount: number;
}

export interface RangeOptions extends Pick<
  ExportOptions,
  'fromBar' | 'toBar' | 'tailMode' | 'tailSeconds' | 'stemGrouping'
> {
  sampleRate: number;
}

/** The stem keys of the effect returns. */
export type ReturnKey = 'reverb' | 'delay';

/** Everything that sounds in one range of a song. */
export interface RangeSchedule {
  song: Song;
  options: RangeOptions;
  /** Ordered by `startFrame`. */
  voices: LayerVoice[];
  requests: RenderRequest[];
  /** The effects that a sounding track sends to. */
  returnKeys: ReturnKey[];
  rangeFrameCount: number;
  /** The length of every file. It is exact, unless a sound with a pitch LFO ends an `auto` tail. */
  estimatedFrameCount: number;
}

/** Returns the length of every file of a range whose last voice ends at `lastEndFrame`. */
export function getOutputFrameCount(options: RangeOptions, rangeFrameCount: number, lastEndFrame: number): number {
  if (options.tailMode === 'auto') return Math.max(rangeFrameCount, lastEndFrame);
  return rangeFrameCount + (options.tailMode === 'fixed' ? Math.round(options.tailSeconds * options.sampleRate) : 0);
}

/** Returns the notes that can affect the range, with chokes resolved across all audible tracks. */
async function scheduleNotes(song: Song, options: RangeOptions, signal: AbortSignal | undefined) {
  const timeline = createTimeline(song.project, options.sampleRate);
  const { startTick, endTick } = getTickRange(options, song.project.timeSignature);
  const rangeStartFrame = timeline.getFrame(startTick);
  const rangeFrameCount = timeline.getFrame(endTick) - rangeStartFrame;
  const isLoop = options.tailMode === 'wrap';
  const chokes = createChokeResolver();
  const voices: Voice[] = [];
  for (let tick = isLoop ? startTick : 0; tick < endTick; tick += timeline.barTicks) {
    for (const voice of scheduleVoices(
      song,
      timeline,
      { startTick: tick, endTick: tick + timeline.barTicks },
      endTick,
    )) {
      voice.startFrame -= rangeStartFrame;
      chokes.addVoice(voice);
      voices.push(voice);
    }
    if (isYieldDue()) await yieldIfDue(signal);
  }
  // The next pass of a loop chokes what still sounds across the seam.
  for (const voice of isLoop ? voices : []) {
    chokes.addVoice({ ...voice, startFrame: voice.startFrame + rangeFrameCount });
    if (isYieldDue()) await yieldIfDue(signal);
  }
  return { voices, rangeFrameCount };
}

async function scheduleLayers(
  song: Song,
  samples: SampleMap,
  options: RangeOptions,
  { voices: noteVoices, rangeFrameCount }: { voices: Voice[]; rangeFrameCount: number },
  signal?: AbortSignal,
): Promise<RangeSchedule> {
  const { sampleRate } = options;
  const requestsByKey = new Map<string, RenderRequest>();
  const requestsByPad = new Map<Pad, Map<number, (RenderRequest | null)[]>>();
  const voices: LayerVoice[] = [];
  let lastEndFrame = 0;

  function getPadRequests({ pad, pitch }: Voice): (RenderRequest | null)[] {
    const requestsByPitch = requestsByPad.get(pad) ?? new Map<number, (RenderRequest | null)[]>();
    const requests =
      requestsByPitch.get(pitch) ??
      resolveLayerSounds(pad, { samples, sampleRate, bpm: song.project.bpm }, pitch).map((sound) => {
        if (!sound) return null;
        const key = getSoundKey(sound);
        const request = requestsByKey.get(key) ?? { key, sound, frameCount: 0, padIndex: pad.index };
        requestsByKey.set(key, request);
        return request;
      });
    requestsByPad.set(pad, requestsByPitch.set(pitch, requests));
    return requests;
  }

  function addLayerVoices(voice: Voice): void {
    const { track, pad, startFrame } = voice;
    const envelopeFrameCount = getEndOffset(getBreakpoints(voice));
    for (const layer of getMatchingLayers(pad, voice.velocity)) {
      const request = getPadRequests(voice)[pad.layers.indexOf(layer)];
      if (!request && startFrame >= 0) throw createMissingSampleError(`pad ${getPadLabel(pad.index)}`);
      const maxFrameCount = request ? Math.min(envelopeFrameCount, getMaxFrameCount(request.sound)) : 0;
      if (!request || maxFrameCount === 0 || startFrame + maxFrameCount <= 0) continue;
      const nominalFrameCount = Math.min(envelopeFrameCount, getNominalFrameCount(request.sound));
      if (nominalFrameCount > MAX_NOTE_MINUTES * 60 * sampleRate) {
        throw new UserError(
          'note-too-long',
          `A note on “${track.name}” (pad ${getPadLabel(pad.index)}) sounds for more than ${MAX_NOTE_MINUTES} minutes. Shorten it to export.`,
        );
      }
      request.frameCount = Math.max(request.frameCount, maxFrameCount);
      voices.push({ voice, request, nominalFrameCount });
      lastEndFrame = Math.max(lastEndFrame, startFrame + nominalFrameCount);
    }
  }

  for (const voice of noteVoices) {
    if (getVoiceGain(voice) > 0) addLayerVoices(voice);
    if (isYieldDue()) await yieldIfDue(signal);
  }
  return {
    song,
    options,
    voices,
    requests: [...requestsByKey.values()].filter((request) => request.frameCount > 0),
    returnKeys: [],
    rangeFrameCount,
    estimatedFrameCount: getOutputFrameCount(options, rangeFrameCount, lastEndFrame),
  };
}

/** Lists every layer that sounds in the range. Throws a `UserError` for a missing sample or an overlong note. */
export async function scheduleRange(
  song: Song,
  samples: SampleMap,
  options: RangeOptions,
  signal?: AbortSignal,
): Promise<RangeSchedule> {
  return scheduleLayers(song, samples, options, await scheduleNotes(song, options, signal), signal);
}

/**
 * Schedules one hit of `pad`, muted or not, at the highest velocity that plays a layer. It is held to the end of the
 * sound, or for one pass of a loop.
 */
export function schedulePadHit(pad: Pad, samples: SampleMap, sampleRate: number, bpm: number): Promise<RangeSchedule> {
  const song = createSong('Pad', createKit('Pad', 'user'));
  const project = { ...song.project, bpm };
  const velocity = Math.max(1, ...pad.layers.map((layer) => layer.velMax));
  const voice = createVoice(createTrack(project, 1), pad, velocity, 0, sampleRate);
  const passFrameCounts = resolveLayerSounds(pad, { samples, sampleRate, bpm }).flatMap((sound) =>
    sound?.buffer.loopRegion ? Math.ceil((sound.buffer.frameCount - sound.offsetFrame) / getPlaybackRate(sound)) : [],
  );
  if (passFrameCounts.length > 0) voice.releaseOffset = Math.max(...passFrameCounts);
  return scheduleLayers(
    { ...song, project },
    samples,
    { sampleRate, fromBar: 1, toBar: 1, tailMode: 'auto', tailSeconds: 0, stemGrouping: 'track' },
    { voices: [voice], rangeFrameCount: 1 },
  );
}
