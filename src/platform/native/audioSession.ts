import { setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';
import { AudioManager, type SessionOptions } from 'react-native-audio-api';

import { addOutputDisconnectionListener, setPreferredBufferDuration } from '@/modules/audio-output';

import type { AudioSession } from '../device';
import { suspendLiveContexts } from './audioBackend';

/** 256 frames. The iOS default of about 1,024 frames delays every pad hit. */
const BUFFER_DURATION_SECONDS = 256 / 48000;

let isRecordingSession = false;

async function activateSession(options: SessionOptions): Promise<void> {
  isRecordingSession = options.iosCategory === 'record';
  AudioManager.setAudioSessionOptions(options);
  // On Android this call also requests the audio focus.
  AudioManager.observeAudioInterruptions(true);
  await AudioManager.setAudioSessionActivity(true);
}

/** The options equal those that expo-audio's stream sets, which keeps AudioManager from restoring its own. */
export async function activateRecordingSession(): Promise<void> {
  // iOS would restart a running context in the record-only session, which has no output.
  await suspendLiveContexts();
  await activateSession({ iosCategory: 'record', iosMode: 'measurement' });
}

export const nativeAudioSession: AudioSession = {
  async activatePlayback() {
    // In any other mode, expo-audio's player takes the audio focus from AudioManager, which reports an interruption.
    // On iOS the call would replace the session options.
    if (Platform.OS === 'android') {
      await setAudioModeAsync({
        interruptionMode: 'mixWithOthers',
        playsInSilentMode: true,
        shouldPlayInBackground: false,
        shouldRouteThroughEarpiece: false,
        allowsBackgroundRecording: false,
      });
    }
    setPreferredBufferDuration(BUFFER_DURATION_SECONDS);
    await activateSession({ iosCategory: 'playback', iosMode: 'default', iosAllowHaptics: true });
  },

  addInterruptionListener(listener) {
    const subscriptions = [
      AudioManager.addSystemEventListener('interruption', (event) => {
        if (event.type === 'began') listener();
      }),
      // Playback must not continue on the speaker. A recording follows route changes through `AudioInput`.
      addOutputDisconnectionListener(() => {
        if (!isRecordingSession) listener();
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription?.remove());
  },
};
