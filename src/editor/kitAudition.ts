import { getCurrentFrame } from '@/src/audio/contextTime';
import type { Pad } from '@/src/model/pad';
import { createVoice, type Voice } from '@/src/sequencing/voices';
import { reportUnexpectedError, UserError } from '@/src/utils/errors';
import { waitForState } from '@/src/utils/store';

import type { ProjectEditor } from './projectEditor';

/** Plays pads that are not part of the song, through the open project's output and within its memory budget. */
export interface KitAudition {
  /** Resumes the output and waits for the sounds. Rejects if any pad cannot sound; the others still do. */
  loadSounds(): Promise<void>;
  /** Returns the note-off. */
  triggerPad(padIndex: number, velocity: number): () => void;
  close(): void;
}

export function createKitAudition(
  { engine, getSelectedTrack }: Pick<ProjectEditor, 'engine' | 'getSelectedTrack'>,
  pads: readonly Pad[],
): KitAudition {
  const sounds = engine.addSoundSet(() => pads);
  let isClosed = false;

  async function loadSounds(): Promise<void> {
    await waitForState(sounds, (state) => !state.isLoading);
    if (isClosed) return;
    await engine.resumeOutput();
    const { error, unloadedPads } = sounds.getState();
    if (error) throw error;
    if (unloadedPads.size > 0) {
      throw new UserError(
        'audio-budget',
        'Some pads are silent here: they don’t fit in memory beside your project’s sounds.',
      );
    }
  }

  function startVoice(pad: Pad, velocity: number): Voice | null {
    const output = engine.getRunningOutput();
    if (!output || isClosed) return null;
    const { context, auditionPool } = output;
    const track = { ...getSelectedTrack(), volume: 1 };
    const voice = createVoice(track, pad, velocity, getCurrentFrame(context), context.sampleRate);
    auditionPool.startVoice(voice);
    return voice;
  }

  function releaseVoice(voice: Voice | null): void {
    if (voice) engine.getRunningOutput()?.auditionPool.releaseVoice(voice);
  }

  return {
    loadSounds,
    triggerPad(padIndex, velocity) {
      const pad = pads.find(({ index }) => index === padIndex);
      if (!pad || pad.muted) return () => {};
      const voice = startVoice(pad, velocity);
      if (voice) return () => releaseVoice(voice);
      const pendingVoice = loadSounds()
        .catch(reportUnexpectedError)
        .then(() => startVoice(pad, velocity));
      return () => void pendingVoice.then(releaseVoice);
    },
    close() {
      isClosed = true;
      engine.getRunningOutput()?.auditionPool.stopVoices();
      sounds.close();
    },
  };
}
