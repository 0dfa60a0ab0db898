import { AudioModule, getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Linking } from 'react-native';
import { AudioManager } from 'react-native-audio-api';

import { deinterleaveChannels } from '@/src/dsp/deinterleave';
import { createEmitter } from '@/src/utils/store';

import type { AudioInput, InputStream } from '../audioInput';
import { activateRecordingSession } from './audioSession';

const STALL_CHECK_INTERVAL_MS = 250;
/** Counted in checks rather than in time, so that a busy JavaScript thread is not mistaken for a stall. */
const STALL_CHECK_COUNT = 4;
const MAX_CONSECUTIVE_STALL_COUNT = 3;

const stalls = createEmitter<void>();
let consecutiveStallCount = 0;

/** iOS stops the stream's engine when the hardware format changes, and expo-audio neither reports nor repairs that. */
function createStallDetector() {
  let idleCheckCount = 0;
  const timer = setInterval(() => {
    if (++idleCheckCount !== STALL_CHECK_COUNT * (consecutiveStallCount + 1)) return;
    clearInterval(timer);
    consecutiveStallCount++;
    stalls.emit();
  }, STALL_CHECK_INTERVAL_MS);
  return { recordBuffer: () => (idleCheckCount = consecutiveStallCount = 0), stop: () => clearInterval(timer) };
}

/** iOS lists inputs only in a recording session and stops a stream whose route changes, so this precedes its start. */
async function selectSource(sourceId: string | null): Promise<Omit<InputStream, 'close'>> {
  await activateRecordingSession();
  const { availableInputs, currentInputs } = await AudioManager.getDevicesInfo();
  // Android reports no current input and routes the input itself.
  if (currentInputs.length === 0) return { sources: [], activeSourceId: null };
  const source = availableInputs.find(({ id }) => id === sourceId);
  if (source) await AudioManager.setInputDevice(source.id);
  return { sources: availableInputs, activeSourceId: (source ?? currentInputs[0]).id };
}

export const nativeAudioInput: AudioInput = {
  hasPermission: async () => (await getRecordingPermissionsAsync()).granted,
  requestPermission: async () => (await requestRecordingPermissionsAsync()).granted,
  openSettings: () => Linking.openSettings(),

  addChangeListener(listener) {
    const subscription = AudioManager.addSystemEventListener('routeChange', ({ reason }) => {
      if (reason === 'NewDeviceAvailable' || reason === 'OldDeviceUnavailable') listener();
    });
    const removeStallListener = stalls.addListener(listener);
    return () => {
      subscription?.remove();
      removeStallListener();
    };
  },

  async openStream({ sampleRate, channelCount, sourceId, onBuffer }) {
    if (consecutiveStallCount >= MAX_CONSECUTIVE_STALL_COUNT) {
      consecutiveStallCount = 0;
      throw new Error(`The input stalled ${MAX_CONSECUTIVE_STALL_COUNT} times without delivering a buffer in between`);
    }
    let stallDetector: ReturnType<typeof createStallDetector> | undefined;
    const stream = new AudioModule.AudioStream({ sampleRate, channels: channelCount, encoding: 'float32' });
    const subscription = stream.addListener('audioStreamBuffer', (buffer) => {
      stallDetector?.recordBuffer();
      onBuffer({
        channels: deinterleaveChannels(new Float32Array(buffer.data), buffer.channels),
        sampleRate: buffer.sampleRate,
      });
    });

    async function close() {
      stallDetector?.stop();
      subscription.remove();
      stream.stop();
      stream.release();
      // expo-audio has deactivated the iOS session. AudioManager caches that state and would skip the next activation.
      await AudioManager.setAudioSessionActivity(false);
    }

    try {
      const selection = await selectSource(sourceId);
      await stream.start();
      stallDetector = createStallDetector();
      return { ...selection, close };
    } catch (error) {
      await close();
      throw error;
    }
  },
};
