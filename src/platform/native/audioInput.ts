import { AudioModule, getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Linking } from 'react-native';
import { AudioManager } from 'react-native-audio-api';

import { deinterleaveChannels } from '@/src/dsp/deinterleave';

import type { AudioInput, InputStream } from '../audioInput';
import { activateRecordingSession } from './audioSession';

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
    return () => subscription?.remove();
  },

  async openStream({ sampleRate, channelCount, sourceId, onBuffer }) {
    const stream = new AudioModule.AudioStream({ sampleRate, channels: channelCount, encoding: 'float32' });
    const subscription = stream.addListener('audioStreamBuffer', (buffer) =>
      onBuffer({
        channels: deinterleaveChannels(new Float32Array(buffer.data), buffer.channels),
        sampleRate: buffer.sampleRate,
      }),
    );

    async function close() {
      subscription.remove();
      stream.stop();
      stream.release();
      // expo-audio has deactivated the iOS session. AudioManager caches that state and would skip the next activation.
      await AudioManager.setAudioSessionActivity(false);
    }

    try {
      const selection = await selectSource(sourceId);
      await stream.start();
      return { ...selection, close };
    } catch (error) {
      await close();
      throw error;
    }
  },
};
