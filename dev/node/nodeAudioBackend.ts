import * as webAudio from 'node-web-audio-api';

import { createAudioBackend, type AudioBackend, type EngineBuffer } from '@/src/platform/audioBackend';

const ownersByMemory = new WeakMap<ArrayBufferLike, EngineBuffer>();

/** node-web-audio-api frees a buffer's memory when the buffer is collected, even while views of that memory exist. */
function retainThroughViews(buffer: EngineBuffer): EngineBuffer {
  const getChannelData = buffer.getChannelData.bind(buffer);
  buffer.getChannelData = (channel) => {
    const view = getChannelData(channel);
    ownersByMemory.set(view.buffer, buffer);
    return view;
  };
  return buffer;
}

const backend = createAudioBackend(webAudio);

export const nodeAudioBackend: AudioBackend = {
  ...backend,
  createBuffer: (...parameters) => retainThroughViews(backend.createBuffer(...parameters)),
  createOfflineContext(...parameters) {
    const context = backend.createOfflineContext(...parameters);
    const startRendering = context.startRendering.bind(context);
    context.startRendering = () => startRendering().then(retainThroughViews);
    return context;
  },
};
