import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import * as webAudio from 'node-web-audio-api';

import { nodeAudioBackend } from '@/dev/node/nodeAudioBackend';
import { wasmMp3Encoder } from '@/dev/portable/wasmMp3Encoder';

import { addSystemListener, IS_IOS, systemEvents } from './system';

const ANDROID_START_DELAY_MS = 40;
const PARAM_NAMES = ['gain', 'pan', 'detune', 'playbackRate', 'frequency', 'Q', 'delayTime'];

export const audio = {};

export function resetAudio() {
  Object.assign(audio, {
    /** `isMarkedActive` is AudioSessionManager.mm's own record, which misses the changes that expo-audio makes. */
    session: { category: 'soloAmbient', desiredCategory: 'playback', isActive: false, isMarkedActive: false },
    isObservingInterruptions: false,
    contexts: [],
    players: [],
    /** The sources with sound that were started while their context reached the speaker. */
    audibleSourceCount: 0,
    microphone: { isGranted: false, willGrant: true, promptCount: 0, streams: [] },
  });
}

function activateSession() {
  const { session } = audio;
  if (!session.isMarkedActive)
    Object.assign(session, { category: session.desiredCategory, isActive: true, isMarkedActive: true });
}

/** SystemNotificationManager.mm stops the engine. Android only reports the loss of the audio focus. */
export function receiveCall() {
  if (IS_IOS) {
    Object.assign(audio.session, { isActive: false, isMarkedActive: false });
    for (const context of audio.contexts) context.streamState = 'stopped';
  }
  if (audio.isObservingInterruptions) systemEvents.emit('interruption', { type: 'began', shouldResume: false });
}

function createLiveNode(context) {
  const ignoreCall = () => {};
  const createParam = () => new Proxy({ value: 0 }, { get: (param, name) => param[name] ?? ignoreCall });
  return {
    ...Object.fromEntries(PARAM_NAMES.map((name) => [name, createParam()])),
    connect: ignoreCall,
    disconnect: ignoreCall,
    stop: ignoreCall,
    getFloatTimeDomainData: ignoreCall,
    start() {
      if (context.isAudible && this.buffer?.getChannelData(0).some(Boolean)) audio.audibleSourceCount++;
    },
  };
}

/** Follows AudioContext.cpp over Android's AudioPlayer.cpp or iOS's NativeAudioPlayer.m. It renders nothing. */
class AudioContext {
  requestedState = 'suspended';
  streamState = 'stopped';
  hasStartSucceeded = false;
  creationTimeMs = performance.now();

  constructor({ sampleRate }) {
    this.sampleRate = sampleRate;
    this.destination = createLiveNode(this);
    for (const kind of ['BufferSource', 'Gain', 'StereoPanner', 'BiquadFilter', 'Convolver', 'Analyser'])
      this[`create${kind}`] = () => createLiveNode(this);
    this.createBuffer = nodeAudioBackend.createBuffer;
    audio.contexts.push(this);
  }

  get currentTime() {
    return (performance.now() - this.creationTimeMs) / 1000;
  }

  get state() {
    const isDriverRunning = this.streamState === 'started' && this.hasStartSucceeded;
    return isDriverRunning || this.requestedState === 'closed' ? this.requestedState : 'suspended';
  }

  get isAudible() {
    return this.state === 'running' && (!IS_IOS || (audio.session.isActive && audio.session.category === 'playback'));
  }

  async resume() {
    if (this.state === 'running') return;
    // Oboe fails a start that is requested during another, and the player stores that result.
    this.hasStartSucceeded = this.requestedState !== 'closed' && this.streamState !== 'starting';
    if (!this.hasStartSucceeded) throw new Error('Failed to resume audio context.');
    this.requestedState = 'running';
    this.streamState = IS_IOS ? 'started' : 'starting';
    if (IS_IOS) activateSession();
    else this.startTimer = setTimeout(() => (this.streamState = 'started'), ANDROID_START_DELAY_MS);
  }

  async suspend() {
    if (this.state === 'closed') throw new Error('Failed to suspend audio context.');
    if (this.state === 'running') Object.assign(this, { requestedState: 'suspended', streamState: 'stopped' });
  }

  async close() {
    clearTimeout(this.startTimer);
    Object.assign(this, { requestedState: 'closed', streamState: 'stopped' });
  }
}

const createNodeClass = (name) =>
  function (context, options) {
    return context instanceof AudioContext ? createLiveNode(context) : new webAudio[name](context, options);
  };

/** The library selects its decoder by the file's extension. */
async function decodeAudioData(uri) {
  if (!/\.(mp3|flac|ogg|mp4)$/.test(uri)) throw new Error('Failed to decode audio data.');
  const { buffer } = new Uint8Array(await readFile(fileURLToPath(uri)));
  return new webAudio.OfflineAudioContext(2, 1, 48000).decodeAudioData(buffer);
}

/** react-native-audio-api. Offline contexts render on node-web-audio-api. */
export const audioApi = {
  AudioContext,
  decodeAudioData,
  AudioBuffer: function ({ numberOfChannels, length, sampleRate }) {
    return nodeAudioBackend.createBuffer(numberOfChannels, length, sampleRate);
  },
  OfflineAudioContext: function (_channelCount, frameCount, sampleRate) {
    return nodeAudioBackend.createOfflineContext(frameCount, sampleRate);
  },
  ...Object.fromEntries(['GainNode', 'BiquadFilterNode', 'DelayNode'].map((name) => [name, createNodeClass(name)])),
  AudioManager: {
    addSystemEventListener: addSystemListener,
    observeAudioInterruptions: (isEnabled) => void (audio.isObservingInterruptions = isEnabled),
    setAudioSessionOptions({ iosCategory }) {
      const { session } = audio;
      if (session.isMarkedActive && session.desiredCategory !== iosCategory) session.category = iosCategory;
      session.desiredCategory = iosCategory;
    },
    async setAudioSessionActivity(isActive) {
      if (isActive) activateSession();
      else if (audio.session.isMarkedActive) Object.assign(audio.session, { isActive, isMarkedActive: false });
    },
    async getDevicesInfo() {
      const availableInputs = [{ id: 'built-in', name: 'Microphone' }];
      return { availableInputs, currentInputs: IS_IOS ? availableInputs : [] };
    },
  },
};

/** Follows expo-audio's AudioStream.swift, which sets the session's category and activity itself. */
class AudioStream {
  isStreaming = false;

  constructor({ sampleRate, channels }) {
    Object.assign(this, { sampleRate, channels });
  }

  addListener(_eventName, listener) {
    this.listener = listener;
    return { remove: () => (this.listener = null) };
  }

  async start() {
    if (!audio.microphone.isGranted) throw new Error('Recording permission has not been granted');
    Object.assign(audio.session, { category: 'record', isActive: true });
    this.isStreaming = true;
    audio.microphone.streams.push(this);
  }

  stop() {
    if (this.isStreaming) audio.session.isActive = false;
    this.isStreaming = false;
  }

  release() {}
}

/** Delivers interleaved `values` to the open input stream. */
export function emitMicrophoneBuffer(values) {
  const { listener, sampleRate, channels } = audio.microphone.streams.find((stream) => stream.isStreaming);
  listener({ data: Float32Array.from(values).buffer, sampleRate, channels });
}

/** AudioModule.swift deactivates the session when a player pauses, unless `keepAudioSessionActive` is set. */
function createAudioPlayer({ uri }, { keepAudioSessionActive }) {
  const player = {
    path: fileURLToPath(uri),
    state: 'paused',
    addListener: addSystemListener,
    seekTo: async (seconds) => void (player.currentTime = seconds),
    play: () => void (player.state = 'playing'),
    pause: () => void (audio.session.isActive &&= keepAudioSessionActive === true),
    remove() {},
    release: () => void (player.state = 'released'),
  };
  audio.players.push(player);
  return player;
}

export const expoAudio = {
  createAudioPlayer,
  AudioModule: { AudioStream },
  setAudioModeAsync: async () => {},
  getRecordingPermissionsAsync: async () => ({ granted: audio.microphone.isGranted }),
  async requestRecordingPermissionsAsync() {
    audio.microphone.promptCount++;
    audio.microphone.isGranted = audio.microphone.willGrant;
    return { granted: audio.microphone.isGranted };
  },
};

export const audioOutputModule = { addListener: addSystemListener };

const mp3Streams = [];

export const mp3EncoderModule = {
  openStream: async (sampleRate, bitrate) =>
    mp3Streams.push(await wasmMp3Encoder.openStream({ sampleRate, bitrate })) - 1,
  encodeFrames: (streamId, pcmBytes) => mp3Streams[streamId].encodeFrames(pcmBytes),
  flushFrames: (streamId) => mp3Streams[streamId].flushFrames(),
  closeStream: async (streamId) => void delete mp3Streams[streamId],
};
