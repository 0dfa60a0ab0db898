import type { MediaPlayer } from '@/src/platform/device';

import { getFile } from './opfsHandles';

export const browserMediaPlayer: MediaPlayer = {
  async startPlayback(media, { startSeconds, isLooping, onEnded }) {
    const audio = new Audio('url' in media ? media.url : URL.createObjectURL(await getFile(media.path)));
    function releaseAudio() {
      audio.onended = audio.onerror = null;
      audio.pause();
      URL.revokeObjectURL(audio.src);
    }
    audio.loop = isLooping;
    audio.currentTime = startSeconds;
    await audio.play().catch((error: unknown) => {
      releaseAudio();
      throw error;
    });
    audio.onended = audio.onerror = () => {
      releaseAudio();
      onEnded(audio.error ? new Error(audio.error.message) : undefined);
    };
    return { getPositionSeconds: () => audio.currentTime, stop: releaseAudio };
  },
};
