import { AudioManager } from 'react-native-audio-api';

import type { AudioSession } from '../device';

export const nativeAudioSession: AudioSession = {
  async activatePlayback() {
    AudioManager.setAudioSessionOptions({ iosCategory: 'playback', iosMode: 'default', iosAllowHaptics: true });
    // On Android this call also requests the audio focus.
    AudioManager.observeAudioInterruptions(true);
    await AudioManager.setAudioSessionActivity(true);
  },

  addInterruptionListener(listener) {
    const subscription = AudioManager.addSystemEventListener('interruption', (event) => {
      if (event.type === 'began') listener();
    });
    return () => subscription?.remove();
  },
};
