import {
  getMaxFrameCount,
  getNominalFrameCount,
  getSoundKey,
  resolveLayerSounds,
  type LayerSound,
} from '@/src/audio/layerSound';
import type { ExportOptions } from '@/src/model/exportJob';
import { getMatchingLayers, getPadLabel, type Pad } from '@/src/model/pad';
import type { SampleMap } from '@/src/model/sample';
import type { Song } from '@/src/model/song';
import { createChokeResolver } from '@/src/sequencing/chokes';
import { getBreakpoints, getEndOffset } from '@/src/sequencing/envelope';
import { getTickRange } from '@/src/sequencing/ticks';
import { createTimeline } from '@/src/sequencing/timeline';
import { getVoiceGain, scheduleVoices, type Voice } from '@/src/sequencing/voices';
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

export interface VoiceSchedule {
  /** Ordered by `startFrame`. */
  voices: LayerVoice[];
  requests: RenderRequest[];
  rangeFrameCount: number;
}

/** Returns the notes that can affect the range, with chokes resolved across all audible tracks. */
async function scheduleRange(song: Song, options: ExportOptions, signal: AbortSignal | undefined) {
  const timeline = createTimeline(song.project, options.sampleRate);
  const { startTick, endTick } = getTickRange(options, song.project.timeSignature);
  const rangeStartFrame = timeline.getFrame(startTick);
  const rangeFrameCount = timeline.getFrame(endTick) - rangeStartFrame;
  const isLoop = options.tailMode === 'wrap';
  const resolveChokes = createChokeResolver();
  const voices: Voice[] = [];
  for (let tick = isLoop ? startTick : 0; tick < endTick; tick += timeline.barTicks) {
    for (const voice of scheduleVoices(
      song,
      timeline,
      { startTick: tick, endTick: tick + timeline.barTicks },
      endTick,
    )) {
      voice.startFrame -= rangeStartFrame;
      resolveChokes(voice);
      voices.push(voice);
    }
    if (isYieldDue()) await yieldIfDue(signal);
  }
  // The next pass of a loop chokes what still sounds across the seam.
  for (const voice of isLoop ? voices : []) {
    resolveChokes({ ...voice, startFrame: voice.startFrame + rangeFrameCount });
    if (isYieldDue()) await yieldIfDue(signal);
  }
  return { voices, rangeFrameCount };
}

/** Lists every layer that sounds in the range. Throws a `UserError` for a missing sample or an overlong note. */
export async function scheduleLayerVoices(
  song: Song,
  samples: SampleMap,
  options: ExportOptions,
  signal?: AbortSignal,
): Promise<VoiceSchedule> {
  const { sampleRate } = options;
  const { voices: noteVoices, rangeFrameCount } = await scheduleRange(song, options, signal);
  const requestsByKey = new Map<string, RenderRequest>();
  const requestsByPad = new Map<Pad, (RenderRequest | null)[]>();
  const voices: LayerVoice[] = [];

  function getPadRequests(pad: Pad): (RenderRequest | null)[] {
    const requests =
      requestsByPad.get(pad) ??
      resolveLayerSounds(pad, { samples, sampleRate, bpm: song.project.bpm }).map((sound) => {
        if (!sound) return null;
        const key = getSoundKey(sound);
        const request = requestsByKey.get(key) ?? { key, sound, frameCount: 0, padIndex: pad.index };
        requestsByKey.set(key, request);
        return request;
      });
    requestsByPad.set(pad, requests);
    return requests;
  }

  function addLayerVoices(voice: Voice): void {
    const { track, pad, startFrame } = voice;
    const envelopeFrameCount = getEndOffset(getBreakpoints(voice));
    for (const layer of getMatchingLayers(pad, voice.velocity)) {
      const request = getPadRequests(pad)[pad.layers.indexOf(layer)];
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
    }
  }

  for (const voice of noteVoices) {
    if (getVoiceGain(voice) > 0) addLayerVoices(voice);
    if (isYieldDue()) await yieldIfDue(signal);
  }
  return { voices, rangeFrameCount, requests: [...requestsByKey.values()].filter((request) => request.frameCount > 0) };
}
