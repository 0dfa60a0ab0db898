import type { AudioInput, InputBuffer } from '@/src/platform/audioInput';
import { UserError } from '@/src/utils/errors';

/** Chromium's access to the frames of a track. Unlike an audio graph, it has no second clock that could drop frames. */
declare class MediaStreamTrackProcessor {
  constructor(options: { track: MediaStreamTrack; maxBufferSize: number });
  readable: ReadableStream<AudioData>;
}

/** Buffers last 10 ms, so this many outlast a blocked main thread. */
const MAX_QUEUED_BUFFER_COUNT = 3000;

const hasErrorName = (error: unknown, name: string) => error instanceof DOMException && error.name === name;
const queryPermission = () => navigator.permissions.query({ name: 'microphone' });

async function openTrack(constraints: MediaTrackConstraints = {}): Promise<MediaStreamTrack> {
  const audio = { echoCancellation: false, noiseSuppression: false, autoGainControl: false, ...constraints };
  try {
    return (await navigator.mediaDevices.getUserMedia({ audio })).getAudioTracks()[0];
  } catch (error) {
    throw hasErrorName(error, 'NotFoundError')
      ? new UserError('no-input-device', 'No microphone is connected.')
      : error;
  }
}

/** A track may ignore the requested `channelCount`. */
function convertAudioData(data: AudioData, channelCount: number): InputBuffer {
  const [left, right] = [0, Math.min(1, data.numberOfChannels - 1)].map((planeIndex) => {
    const channel = new Float32Array(data.numberOfFrames);
    data.copyTo(channel, { planeIndex, format: 'f32-planar' });
    return channel;
  });
  const channels = channelCount === 2 ? [left, right] : [left.map((value, frame) => (value + right[frame]) / 2)];
  return { channels, sampleRate: data.sampleRate };
}

export const browserAudioInput: AudioInput = {
  hasPermission: async () => (await queryPermission()).state === 'granted',

  async requestPermission() {
    try {
      (await openTrack()).stop();
      return true;
    } catch (error) {
      if (hasErrorName(error, 'NotAllowedError')) return false;
      throw error;
    }
  },

  async openSettings() {
    throw new UserError(
      'no-settings-page',
      'In the browser preview, allow the microphone in the site settings beside the address bar.',
    );
  },

  addChangeListener(listener) {
    const abortController = new AbortController();
    const { signal } = abortController;
    navigator.mediaDevices.addEventListener('devicechange', listener, { signal });
    void queryPermission().then((status) => status.addEventListener('change', listener, { signal }));
    return () => abortController.abort();
  },

  async openStream({ sampleRate, channelCount, sourceId, onBuffer }) {
    const devices = await navigator.mediaDevices.enumerateDevices();
    const track = await openTrack({
      sampleRate,
      channelCount,
      deviceId: devices.some(({ deviceId }) => deviceId === sourceId) ? { exact: String(sourceId) } : undefined,
    });
    const { readable } = new MediaStreamTrackProcessor({ track, maxBufferSize: MAX_QUEUED_BUFFER_COUNT });
    void readable.pipeTo(
      new WritableStream({
        write(data) {
          if (track.readyState === 'live') onBuffer(convertAudioData(data, channelCount));
          data.close();
        },
      }),
    );
    return {
      sources: devices
        .filter(({ kind }) => kind === 'audioinput')
        .map(({ deviceId, label }) => ({ id: deviceId, name: label })),
      activeSourceId: track.getSettings().deviceId ?? null,
      close: async () => track.stop(),
    };
  },
};
