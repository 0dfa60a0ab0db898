import { after } from 'node:test';

import { nodeAudioBackend } from '@/dev/node/nodeAudioBackend';
import { createNodeAudioDecoder } from '@/dev/node/nodeAudioDecoder';
import { isPhoneEngineSelected, loadPhoneAudioEngine } from '@/dev/node/phoneAudioEngine';
import { RENDER_QUANTUM_FRAMES } from '@/src/audio/contextTime';
import { getBufferChannels } from '@/src/platform/audioBackend';

/*
 * An engine has `audioBackend`, `createAudioDecoder(fileSystem)` and `createManualContext(frameCount, sampleRate)`. The
 * last returns a running live context and `renderSteps(stepFrames, handleStep)`, which awaits `handleStep(frame)` before
 * each step and returns the output.
 */

function loadPhoneEngine() {
  const { audioBackend, createAudioDecoder, renderLiveFrames, close } = loadPhoneAudioEngine();
  after(() => close());
  return {
    audioBackend,
    createAudioDecoder,
    createManualContext(frameCount, sampleRate) {
      const context = audioBackend.createLiveContext(sampleRate);
      async function renderSteps(stepFrames, handleStep) {
        const channels = [new Float32Array(frameCount), new Float32Array(frameCount)];
        const stepBuffer = context.createBuffer(2, stepFrames, sampleRate);
        for (let frame = 0; frame < frameCount; frame += stepFrames) {
          await handleStep(frame);
          renderLiveFrames(stepBuffer);
          getBufferChannels(stepBuffer).forEach((channel, index) =>
            channels[index].set(channel.subarray(0, frameCount - frame), frame),
          );
        }
        return channels;
      }
      return { context, renderSteps };
    },
  };
}

/** Returns a view of `context` in which the members of `overrides` take precedence. */
export function overrideMembers(context, overrides) {
  return new Proxy(context, {
    get: (target, name) =>
      overrides[name] ?? (typeof target[name] === 'function' ? target[name].bind(target) : target[name]),
  });
}

/** node-web-audio-api has no manual clock, so an offline context that suspends at each step acts as the live context. */
function loadNodeEngine() {
  return {
    audioBackend: nodeAudioBackend,
    createAudioDecoder: createNodeAudioDecoder,
    createManualContext(frameCount, sampleRate) {
      const offlineContext = nodeAudioBackend.createOfflineContext(frameCount, sampleRate);
      const overrides = { state: 'running', resume: async () => undefined, close: async () => undefined };
      const context = overrideMembers(offlineContext, overrides);
      async function renderSteps(stepFrames, handleStep) {
        const steps = [];
        for (let frame = stepFrames; frame < frameCount - RENDER_QUANTUM_FRAMES; frame += stepFrames) {
          const suspension = offlineContext.suspend((frame - 0.5) / sampleRate);
          steps.push(suspension.then(() => handleStep(frame)).finally(() => offlineContext.resume()));
        }
        await handleStep(0);
        // suspend() registers on another thread and reports no completion.
        await new Promise((resolve) => setTimeout(resolve, 100));
        const [output] = await Promise.all([offlineContext.startRendering(), ...steps]);
        return getBufferChannels(output).map((channel) => channel.slice());
      }
      return { context, renderSteps };
    },
  };
}

export const isPhoneEngine = isPhoneEngineSelected();
export const testEngine = isPhoneEngine ? loadPhoneEngine() : loadNodeEngine();
export const testAudioBackend = testEngine.audioBackend;
