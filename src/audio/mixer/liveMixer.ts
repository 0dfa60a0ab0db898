import type { MixerControl } from '@/src/model/mixer';
import type { Project, Track } from '@/src/model/project';
import type { Song } from '@/src/model/song';
import type { AudioBackend, EngineNode, LiveContext } from '@/src/platform/audioBackend';
import { getLane, getRestingValue, type TimelineSpan } from '@/src/sequencing/automation';
import { getSpanFrame, type PlaySpan } from '@/src/sequencing/playCursor';

import { COMMAND_LEAD_FRAMES, getCommandFrame, getCurrentFrame } from '../contextTime';
import type { ChannelStrip } from './channelStrip';
import { createLiveEffect } from './liveEffect';
import { createMeters } from './meters';
import { createMixerGraph } from './mixerGraph';
import type { NodeGroup } from './nodeGroup';
import { createParameterFollower, type ParameterFollower, type ParameterSource } from './parameterFollower';
import { getTrackStages, isEffectName, type EffectName, type StripStage } from './trackStages';

/** The mixer of one live context. Unlike an export, it applies static volumes too, so that a fader acts at once. */
export interface LiveMixer {
  /** Returns the node to which the voices of `track` connect. A track gets its strip with its first voice. */
  getTrackInput(track: Track): EngineNode;
  /** Returns the create, connect and disconnect calls so far. */
  getOperationCount(): number;
  /** Makes the lanes follow `span`, which continues the previous one. */
  addSpan(span: PlaySpan): void;
  /** Forgets the spans. Unless new ones follow, the controls return to their resting values. */
  clearSpans(): void;
  /** Makes a control sound at `value` whatever the song says, until it is called with `undefined`. */
  overrideControl(trackId: string, control: MixerControl, value: number | undefined): void;
  /** Applies changes of the song and sends the lanes ahead. Call it at least every 100 ms. */
  processMixer(): void;
  /** Returns the peak of a track after its fader, since the previous call. */
  readTrackPeak(trackId: string): number;
  /** Returns the left and right peak of the mix, as an export has them, since the previous call. */
  readOutputPeaks(): number[];
}

interface LiveStrip extends ChannelStrip {
  track: Track;
  input: EngineNode;
  inputGroup: NodeGroup;
  followers: { control: MixerControl; followSource: ParameterFollower }[];
  /** Finite once the track is deleted. */
  disposalFrame: number;
}

/** The phone's engine blocks at 1,024 graph operations between two quanta, most of which belong to the voices. */
const MAX_OPERATIONS_PER_UPDATE = 150;
/** Leaves the voices of a deleted track time to fade out. */
const DISPOSAL_DELAY_SECONDS = 0.25;

export function createLiveMixer(
  backend: AudioBackend,
  context: LiveContext,
  destination: EngineNode,
  getSong: () => Song,
): LiveMixer {
  const { sampleRate } = context;
  const graph = createMixerGraph(backend, context);
  const meters = createMeters(graph, destination);
  const stripsByTrackId = new Map<string, LiveStrip>();
  const effectUpdaters = new Map<EffectName, (project: Project) => void>();
  const overridesByTrackId = new Map<string, Partial<Record<MixerControl, number>>>();
  let appliedTracks: Song['tracks'] | null = null;
  let spans: TimelineSpan[] = [];
  /** Stopped voices fade out before a fader may rise to its resting value. */
  let restFrame = 0;
  graph.output.connect(destination);

  function getSource(track: Track, control: MixerControl): ParameterSource {
    const lane = spans.length > 0 ? getLane(track, control) : null;
    return overridesByTrackId.get(track.id)?.[control] ?? lane ?? getRestingValue(getSong().project, track, control);
  }

  function listStages(track: Track): StripStage[] {
    const overrides = overridesByTrackId.get(track.id);
    const overriddenStages = overrides ? getTrackStages({ ...track, ...overrides, automation: {} }) : [];
    return ['volume', ...getTrackStages(track), ...overriddenStages];
  }

  function updateParameters({ track, followers }: LiveStrip, frame: number): void {
    for (const { control, followSource } of followers) followSource(getSource(track, control), spans, frame);
  }

  function createStrip(track: Track): LiveStrip {
    applyTracks();
    const inputGroup = graph.createGroup();
    const input = inputGroup.createBus();
    const followers: LiveStrip['followers'] = [];
    const channelStrip = graph.createStrip(input, (parameter) => {
      const followSource = createParameterFollower(parameter, sampleRate);
      followers.push({ control: parameter.control, followSource });
      // A stage that joins a sounding strip starts neutral, and ramps from there.
      if (stripsByTrackId.has(track.id)) followSource(0, spans, getCommandFrame(context));
    });
    const strip = { ...channelStrip, track, input, inputGroup, followers, disposalFrame: Infinity };
    strip.addStages(listStages(track));
    updateParameters(strip, getCommandFrame(context));
    stripsByTrackId.set(track.id, strip);
    return strip;
  }

  function applyTracks(): void {
    const { tracks, project } = getSong();
    if (tracks === appliedTracks) return;
    appliedTracks = tracks;
    const disposalFrame = getCommandFrame(context) + DISPOSAL_DELAY_SECONDS * sampleRate;
    for (const strip of stripsByTrackId.values()) strip.disposalFrame = Math.min(strip.disposalFrame, disposalFrame);
    const maxOperationCount = graph.getOperationCount() + MAX_OPERATIONS_PER_UPDATE;
    for (const track of tracks) {
      const stages = listStages(track);
      for (const name of stages.filter(isEffectName)) {
        if (!effectUpdaters.has(name)) effectUpdaters.set(name, createLiveEffect(graph, name, project));
      }
      const strip = stripsByTrackId.get(track.id);
      if (!strip) continue;
      strip.disposalFrame = Infinity;
      if (graph.getOperationCount() > maxOperationCount) appliedTracks = null;
      else Object.assign(strip, { track }).addStages(stages);
    }
  }

  function processMixer(): void {
    applyTracks();
    for (const updateEffect of effectUpdaters.values()) updateEffect(getSong().project);
    const frame = getCommandFrame(context);
    for (const strip of stripsByTrackId.values()) {
      if (spans.length > 0 || frame >= restFrame) updateParameters(strip, frame);
      if (frame < strip.disposalFrame) continue;
      strip.disconnectNodes();
      strip.inputGroup.disconnectAll();
      stripsByTrackId.delete(strip.track.id);
    }
    meters.disposeIdleMeters();
  }

  return {
    processMixer,
    getOperationCount: graph.getOperationCount,

    getTrackInput(track) {
      return (stripsByTrackId.get(track.id) ?? createStrip(track)).input;
    },

    addSpan(span) {
      const { originFrame, timeline } = span;
      const endFrame = getSpanFrame(span, span.endTick);
      const last = spans.at(-1);
      if (last?.timeline === timeline && last.originFrame === originFrame) last.endFrame = endFrame;
      else spans.push({ startFrame: getSpanFrame(span, span.startTick), endFrame, originFrame, timeline });
      while (spans.length > 1 && spans[0].endFrame < getCurrentFrame(context)) spans.shift();
      if (!last) processMixer();
    },

    clearSpans() {
      spans = [];
      restFrame = getCommandFrame(context) + COMMAND_LEAD_FRAMES;
    },

    overrideControl(trackId, control, value) {
      overridesByTrackId.set(trackId, { ...overridesByTrackId.get(trackId), [control]: value });
      appliedTracks = null;
    },

    readTrackPeak(trackId) {
      const strip = stripsByTrackId.get(trackId);
      return strip ? meters.readPeaks(strip.output, 1)[0] : 0;
    },

    readOutputPeaks: () => meters.readPeaks(graph.output, 2),
  };
}
