import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { useAnimationFrames } from '@/src/hooks/useAnimationFrames';
import { useApplication } from '@/src/hooks/useApplication';
import type { Sample } from '@/src/model/sample';
import type { MediaPlayer, Playback } from '@/src/platform/device';
import { UserError } from '@/src/utils/errors';

import { showError } from './dialogs/dialogs';

/** The file of a `sample` is verified first, since a player would play what is left of a corrupt one. */
type Media = Parameters<MediaPlayer['startPlayback']>[0] & { sample?: Sample };

export interface MediaPlayback {
  /** The path or URL that is playing, or null. */
  activeLocation: string | null;
  positionSeconds: SharedValue<number>;
  startMedia(media: Media, options?: { startSeconds?: number; isLooping?: boolean }): void;
  /** Stops `media` if it is playing and starts it otherwise. */
  toggleMedia(media: Media, options?: { isLooping?: boolean }): void;
  stopMedia(): void;
}

const getLocation = (media: Media) => ('url' in media ? media.url : media.path);

/** Plays one file or URL at a time. It stops when the component unmounts or the app is interrupted. */
export function useMediaPlayer(): MediaPlayback {
  const { library, services } = useApplication();
  const { mediaPlayer, audioSession, device } = services;
  const [activeLocation, setActiveLocation] = useState<string | null>(null);
  const positionSeconds = useSharedValue(0);
  const currentRequest = useRef<{ playback?: Playback } | null>(null);

  const stopMedia = useCallback(() => {
    currentRequest.current?.playback?.stop();
    currentRequest.current = null;
    positionSeconds.set(0);
    setActiveLocation(null);
  }, [positionSeconds]);

  const startMedia: MediaPlayback['startMedia'] = (media, { startSeconds = 0, isLooping = false } = {}) => {
    stopMedia();
    const request: { playback?: Playback } = {};
    currentRequest.current = request;
    positionSeconds.set(startSeconds);
    setActiveLocation(getLocation(media));
    function onEnded(error?: unknown) {
      if (currentRequest.current !== request) return;
      stopMedia();
      const message =
        'url' in media
          ? 'The preview didn’t load. Check your connection and try again.'
          : 'Its file is missing or can’t be read.';
      if (error)
        void showError(
          'Couldn’t play this sound',
          error instanceof UserError ? error : new UserError('playback-failed', message, { cause: error }),
        );
    }
    async function startPlayback() {
      if (media.sample) await library.samples.verifyAudio(media.sample);
      return mediaPlayer.startPlayback(media, { startSeconds, isLooping, onEnded });
    }
    startPlayback().then((playback) => {
      request.playback = playback;
      if (currentRequest.current !== request) playback.stop();
    }, onEnded);
  };

  useAnimationFrames(activeLocation !== null, () => {
    const playback = currentRequest.current?.playback;
    if (playback) positionSeconds.set(playback.getPositionSeconds());
  });

  useEffect(() => {
    const cleanups = [
      stopMedia,
      audioSession.addInterruptionListener(stopMedia),
      device.addForegroundListener(stopMedia),
    ];
    return () => cleanups.forEach((cleanUp) => cleanUp());
  }, [audioSession, device, stopMedia]);

  return {
    activeLocation,
    positionSeconds,
    startMedia,
    stopMedia,
    toggleMedia: (media, options) => (getLocation(media) === activeLocation ? stopMedia() : startMedia(media, options)),
  };
}

/** `useMediaPlayer` for a screen: it also stops when the screen loses focus. */
export function useMediaPlayback(): MediaPlayback {
  const playback = useMediaPlayer();
  const { stopMedia } = playback;
  useFocusEffect(useCallback(() => stopMedia, [stopMedia]));
  return playback;
}
