import { createAudioPlayer } from 'expo-audio';

import type { MediaPlayer } from '../device';
import { nativeAudioSession } from './audioSession';
import { resolveFile } from './fileSystem';

export const nativeMediaPlayer: MediaPlayer = {
  async startPlayback(media, { startSeconds, isLooping, onEnded }) {
    await nativeAudioSession.activatePlayback();
    // Without keepAudioSessionActive, expo-audio deactivates the session that the pad engine shares.
    const player = createAudioPlayer(
      { uri: 'url' in media ? media.url : resolveFile(media.path).uri },
      { keepAudioSessionActive: true },
    );
    let isReleased = false;

    function releasePlayer() {
      if (isReleased) return;
      isReleased = true;
      subscription.remove();
      player.pause();
      player.remove();
      player.release();
    }

    function endPlayback(error?: Error) {
      if (isReleased) return;
      releasePlayer();
      onEnded(error);
    }

    const subscription = player.addListener('playbackStatusUpdate', (status) => {
      if (status.error) endPlayback(new Error(status.error));
      else if (status.didJustFinish && !isLooping) endPlayback();
    });

    player.loop = isLooping;
    if (startSeconds > 0) player.seekTo(startSeconds, 0, 0).catch(endPlayback);
    player.play();
    return { getPositionSeconds: () => (isReleased ? 0 : player.currentTime), stop: releasePlayer };
  },
};
