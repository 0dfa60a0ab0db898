import { getCurrentFrame } from '@/src/audio/contextTime';
import { createLayerBufferCache } from '@/src/audio/layerBuffers';
import { resolveLayerSounds } from '@/src/audio/layerSound';
import type { LiveOutput } from '@/src/audio/liveEngine';
import { createVoicePool, type VoicePool } from '@/src/audio/voicePool';
import type { Pad } from '@/src/model/pad';
import { createVoice } from '@/src/sequencing/voices';
import type { Library } from '@/src/storage/library';
import { reportUnexpectedError } from '@/src/utils/errors';

import type { ProjectEditor } from './projectEditor';

const PROCESS_INTERVAL_MS = 50;
/** Long enough for the fade of `stopVoices` and the disposal of its nodes. */
const CLOSE_DELAY_MS = 500;

/** Plays pads that are not part of the song, through the open project's output. */
export interface KitAudition {
  /** Resumes the output and loads the sounds. Rejects with the first failure, after trying all of them. */
  loadSounds(): Promise<void>;
  /** Returns the note-off. */
  triggerPad(padIndex: number, velocity: number): () => void;
  close(): void;
}

interface Connection {
  output: LiveOutput;
  voicePool: VoicePool;
  loading: Promise<void>;
}

export function createKitAudition(
  library: Library,
  { engine, song, getSelectedTrack }: Pick<ProjectEditor, 'engine' | 'song' | 'getSelectedTrack'>,
  pads: readonly Pad[],
): KitAudition {
  const buffers = createLayerBufferCache(library);
  let connection: Connection | null = null;
  let isClosed = false;
  const getLiveConnection = () => (!isClosed && connection?.output === engine.getRunningOutput() ? connection : null);

  function connectOutput(output: LiveOutput): Connection {
    const soundContext = {
      samples: library.samples.getState().items,
      sampleRate: output.context.sampleRate,
      bpm: song.getState().project.bpm,
    };
    const soundsByPad = new Map(pads.map((pad) => [pad, resolveLayerSounds(pad, soundContext)]));
    const voicePool = createVoicePool(output.context, output.destination, (pad, layerIndex) => {
      const sound = soundsByPad.get(pad)?.[layerIndex];
      const buffer = sound && buffers.getLoadedBuffer(sound.buffer);
      return sound && buffer ? { sound, buffer } : null;
    });
    const specs = [...soundsByPad.values()].flat().flatMap((sound) => sound?.buffer ?? []);
    return { output, voicePool, loading: buffers.retainBuffers(specs) };
  }

  async function loadSounds(): Promise<void> {
    await library.samples.loadItems(pads.flatMap((pad) => pad.layers.map((layer) => layer.sampleId)));
    const output = await engine.resumeOutput();
    if (isClosed || output.context.state === 'closed') return;
    // The engine replaces its output when the project's sample rate changes.
    if (connection?.output !== output) connection = connectOutput(output);
    await connection.loading;
  }

  function startVoice(pad: Pad, velocity: number): (() => void) | undefined {
    const liveConnection = getLiveConnection();
    if (!liveConnection) return undefined;
    const { context } = liveConnection.output;
    const voice = createVoice(
      { ...getSelectedTrack(), volume: 1 },
      pad,
      velocity,
      getCurrentFrame(context),
      context.sampleRate,
    );
    liveConnection.voicePool.startVoice(voice);
    return () => getLiveConnection()?.voicePool.releaseVoice(voice);
  }

  // A process listener of the engine would keep it from following the sample rate of a newly loaded kit.
  const timer = setInterval(() => {
    if (connection?.output.context.state !== 'running') return;
    if (!getLiveConnection()) connection.voicePool.stopVoices();
    connection.voicePool.processVoices();
  }, PROCESS_INTERVAL_MS);

  return {
    loadSounds,
    triggerPad(padIndex, velocity) {
      const pad = pads.find(({ index }) => index === padIndex);
      if (!pad || pad.muted) return () => {};
      const releaseVoice = startVoice(pad, velocity);
      if (releaseVoice) return releaseVoice;
      const pendingVoice = loadSounds()
        .catch(reportUnexpectedError)
        .then(() => startVoice(pad, velocity));
      return () => void pendingVoice.then((releasePendingVoice) => releasePendingVoice?.());
    },
    close() {
      isClosed = true;
      void buffers.retainBuffers([]);
      setTimeout(() => clearInterval(timer), CLOSE_DELAY_MS);
    },
  };
}
