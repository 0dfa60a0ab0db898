import { getPlaybackRate, resolveLayerSounds } from '@/src/audio/layerSound';
import { EFFECT_NAMES, getStaticVolume, type EffectName } from '@/src/audio/mixer/trackStages';
import { createKit } from '@/src/model/kit';
import { getMatchingLayers, getPadLabel, type Layer, type Pad } from '@/src/model/pad';
import type { SampleMap } from '@/src/model/sample';
import { createSong, createTrack, type Song } from '@/src/model/song';
import { createChokeResolver } from '@/src/sequencing/chokes';
import { getBreakpoints, getEndOffset } from '@/src/sequencing/envelope';
import { createVoice, getVoiceGain, scheduleVoices, type Voice } from '@/src/sequencing/voices';
import { createSampleFileError } from '@/src/storage/sampleReader';
import { UserError } from '@/src/utils/errors';
import { isYieldDue, yieldIfDue } from '@/src/utils/tasks';

import { estimateMixerFrames } from './rendering/chunkGrid';
import { createExportRange, getOutputFrameCount, type ExportRange, type RangeOptions } from './rendering/exportRange';
import { createSoundRegistry, groupLayers, type ExportSound, type RenderRequest } from './rendering/soundPieces';
import { createVoiceRouter, type VoiceRoute } from './rendering/voiceRoutes';

const MAX_NOTE_MINUTES = 15;

/** One sound of one note. */
export interface ExportVoice {
  /** Its `startFrame` counts from the start of the range and is negative for an earlier note. */
  voice: Voice;
  sound: ExportSound;
  /** The pieces of `sound` that reach the file. */
  pieces: RenderRequest[];
  /** Without the volume of the track. */
  gain: number;
  route: VoiceRoute;
  /** Length under the envelope, up to `route.silentFrame`. With a pitch LFO it is an upper bound. */
  frameCount: number;
}

/** What a pad plays at one pitch and velocity. */
interface PadVariant {
  /** They hold the layers whose samples exist. */
  sounds: ExportSound[];
  isSampleMissing: boolean;
}

/** Everything that sounds in one range of a song. */
export interface RangeSchedule {
  song: Song;
  options: RangeOptions;
  range: ExportRange;
  /** Ordered by `startFrame`. */
  voices: ExportVoice[];
  requests: RenderRequest[];
  /** The effects that a voice reaches. Each is the stem key of its return. */
  returnKeys: EffectName[];
  /** The length of every file. It is exact, unless a sound with a pitch LFO ends an `auto` tail. */
  estimatedFrameCount: number;
  /** An upper bound of the frames that the mixer graph renders for all files; 0 if the range does not need it. */
  mixerFrameCount: number;
}

/** Returns the notes that can affect the range, with chokes resolved across all audible tracks. */
async function scheduleNotes(song: Song, range: ExportRange, signal: AbortSignal | undefined): Promise<Voice[]> {
  const { timeline, ticks, isLoop } = range;
  const chokes = createChokeResolver();
  const voices: Voice[] = [];
  const pass = isLoop ? ticks : { startTick: 0, endTick: ticks.endTick };
  for (let { startTick } = pass; startTick < pass.endTick; startTick += timeline.barTicks) {
    const bar = { startTick, endTick: startTick + timeline.barTicks };
    for (const voice of scheduleVoices(song, timeline, bar, pass)) {
      voice.startFrame -= range.originFrame;
      chokes.addVoice(voice);
      voices.push(voice);
    }
    if (isYieldDue()) await yieldIfDue(signal);
  }
  // The next pass of a loop chokes what still sounds across the seam.
  for (const voice of isLoop ? voices : []) {
    chokes.addVoice({ ...voice, startFrame: voice.startFrame + range.frameCount });
    if (isYieldDue()) await yieldIfDue(signal);
  }
  return voices;
}

async function scheduleSounds(
  { song, options, range }: Pick<RangeSchedule, 'song' | 'options' | 'range'>,
  samples: SampleMap,
  noteVoices: readonly Voice[],
  signal?: AbortSignal,
): Promise<RangeSchedule> {
  const { sampleRate } = options;
  const { requests, getSound } = createSoundRegistry();
  const routeVoice = createVoiceRouter(range);
  const variantsByPad = new Map<Pad, Map<string, PadVariant>>();
  const usedEffectNames = new Set<EffectName>();
  const voices: ExportVoice[] = [];
  let lastEndFrame = 0;

  function createPadVariant({ track, pad, pitch }: Voice, padLayers: Layer[]): PadVariant {
    const context = { samples, sampleRate, bpm: song.project.bpm };
    const layers = resolveLayerSounds(pad, context, pitch).flatMap((layer, index) =>
      layer && padLayers.includes(pad.layers[index]) ? layer : [],
    );
    return {
      sounds: groupLayers(layers).map((group) => getSound(group, track.pan, pad.index)),
      isSampleMissing: layers.length < padLayers.length,
    };
  }

  function getPadVariant(voice: Voice): PadVariant {
    const { track, pad, pitch, velocity } = voice;
    const padLayers = getMatchingLayers(pad, velocity);
    const variants = variantsByPad.get(pad) ?? new Map<string, PadVariant>();
    const variantKey = `${pitch}:${track.pan}:${padLayers.map((layer) => pad.layers.indexOf(layer)).join()}`;
    const variant = variants.get(variantKey) ?? createPadVariant(voice, padLayers);
    variantsByPad.set(pad, variants.set(variantKey, variant));
    return variant;
  }

  function addVoice(voice: Voice, gain: number, sound: ExportSound): void {
    const { track, pad, startFrame } = voice;
    const envelopeFrameCount = Math.min(getEndOffset(getBreakpoints(voice)), sound.maxFrameCount);
    const route = routeVoice(track, startFrame, startFrame + envelopeFrameCount);
    const frameCount = Math.min(envelopeFrameCount, route.silentFrame - startFrame);
    const firstOffset = Math.max(0, -startFrame - route.preRollFrames);
    const endOffset = Math.min(frameCount, range.cutFrame - startFrame);
    if (endOffset <= firstOffset || (route.directVolume ?? route.inputVolume) === 0) return;
    const nominalFrameCount = Math.min(frameCount, sound.nominalFrameCount);
    if (nominalFrameCount > MAX_NOTE_MINUTES * 60 * sampleRate) {
      throw new UserError(
        'note-too-long',
        `A note on “${track.name}” (pad ${getPadLabel(pad.index)}) sounds for more than ${MAX_NOTE_MINUTES} minutes. Shorten it to export.`,
      );
    }
    voices.push({ voice, sound, pieces: sound.requestFrames(firstOffset, endOffset), gain, route, frameCount });
    for (const effectName of route.effectNames) usedEffectNames.add(effectName);
    lastEndFrame = Math.max(lastEndFrame, startFrame + nominalFrameCount + route.tailFrames);
  }

  for (const voice of noteVoices) {
    const gain = getVoiceGain(voice);
    if (gain * getStaticVolume(voice.track) > 0) {
      const { sounds, isSampleMissing } = getPadVariant(voice);
      if (isSampleMissing && voice.startFrame >= 0)
        throw createSampleFileError('missing', `pad ${getPadLabel(voice.pad.index)}`);
      for (const sound of sounds) addVoice(voice, gain, sound);
    }
    if (isYieldDue()) await yieldIfDue(signal);
  }
  return {
    song,
    options,
    range,
    voices,
    requests,
    returnKeys: EFFECT_NAMES.filter((effectName) => usedEffectNames.has(effectName)),
    estimatedFrameCount: getOutputFrameCount(range, lastEndFrame),
    mixerFrameCount: await estimateMixerFrames(range, options, voices, signal),
  };
}

/** Lists every voice of the range. Throws a `UserError` for a missing sample or an overlong note. */
export async function scheduleRange(
  song: Song,
  samples: SampleMap,
  options: RangeOptions,
  signal?: AbortSignal,
): Promise<RangeSchedule> {
  const range = createExportRange(song.project, options);
  return scheduleSounds({ song, options, range }, samples, await scheduleNotes(song, range, signal), signal);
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
  const options: RangeOptions = {
    sampleRate,
    fromBar: 1,
    toBar: 1,
    tailMode: 'auto',
    tailSeconds: 0,
    mode: 'mix',
    stemGrouping: 'track',
  };
  const range = { ...createExportRange(project, options), frameCount: 1 };
  return scheduleSounds({ song: { ...song, project }, options, range }, samples, [voice]);
}
