import { AppState } from 'react-native';
import {
  AudioBuffer,
  AudioContext,
  BiquadFilterNode,
  DelayNode,
  GainNode,
  OfflineAudioContext,
} from 'react-native-audio-api';

import { reportUnexpectedError } from '@/src/utils/errors';

import { createAudioBackend, type AudioBackend } from '../audioBackend';

const openContexts = new Set<AudioContext>();

class TrackedAudioContext extends AudioContext {
  constructor(options: { sampleRate: number }) {
    super(options);
    openContexts.add(this);
  }

  override close(): Promise<void> {
    openContexts.delete(this);
    return super.close();
  }
}

/** Stops the output driver of every open context. The context's next `resume` restarts it. */
export async function suspendLiveContexts(): Promise<void> {
  await Promise.all([...openContexts].map((context) => context.suspend()));
}

export function createNativeAudioBackend(): AudioBackend {
  // Android would keep rendering silence in the background, which keeps the CPU awake.
  AppState.addEventListener('change', (state) => {
    if (state === 'background') suspendLiveContexts().catch(reportUnexpectedError);
  });
  return createAudioBackend({
    AudioBuffer,
    AudioContext: TrackedAudioContext,
    OfflineAudioContext,
    GainNode,
    BiquadFilterNode,
    DelayNode,
  });
}
