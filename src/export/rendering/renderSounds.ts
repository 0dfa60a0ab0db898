import { convertFrameToTime, RENDER_QUANTUM_FRAMES } from '@/src/audio/contextTime';
import { createMixerGraph } from '@/src/audio/mixer/mixerGraph';
import { createNodeFactory, type NodeFactory } from '@/src/audio/mixer/nodeGroup';
import { createPadGraph } from '@/src/audio/padGraph';
import { createView } from '@/src/dsp/views';
import { getBufferChannels, type AudioBackend, type EngineContext, type EngineNode } from '@/src/platform/audioBackend';
import { sumBy } from '@/src/utils/math';

import type { PieceInput } from './pieceInputs';
import { RENDER_GAIN } from './renderStore';
import { applyCrossfades, MAX_PIECE_FRAMES, type RenderRequest } from './soundPieces';

/** Each context starts a thread, while on the phone a layer that waits for its turn costs 60% of a playing one. */
const MAX_BATCH_LAYER_COUNT = 4;

/** The frames of a context in which one piece plays. */
interface Slot {
  request: RenderRequest;
  input: PieceInput;
  startFrame: number;
  endFrame: number;
}

/** Groups `requests` for `renderBatch`, shortest first so that long sounds wait only for shorter ones. */
export function createBatches(requests: readonly RenderRequest[]): RenderRequest[][] {
  const batches: RenderRequest[][] = [];
  for (const request of [...requests].sort((first, second) => first.frameCount - second.frameCount)) {
    const batch = batches[batches.length - 1];
    const hasCapacity =
      batch &&
      sumBy([...batch, request], ({ layers }) => layers.length) <= MAX_BATCH_LAYER_COUNT &&
      sumBy([...batch, request], ({ layers, frameCount }) => layers.length * frameCount) <= MAX_PIECE_FRAMES;
    if (hasCapacity) batch.push(request);
    else batches.push([request]);
  }
  return batches;
}

/** Creates one mixer strip for all `slots`, whose pan changes in the silence before each. */
function createPanStrip(audioBackend: AudioBackend, context: EngineContext, slots: readonly Slot[]) {
  const mixer = createMixerGraph(audioBackend, context);
  const input = mixer.createGroup().createBus();
  const strip = mixer.createStrip(input, ({ param, mapValue }) => {
    for (const { request, startFrame } of slots) {
      const frame = Math.max(0, startFrame - RENDER_QUANTUM_FRAMES / 2);
      param.setValueAtTime(mapValue(request.trackPan), convertFrameToTime(frame, context.sampleRate));
    }
  });
  strip.addStages(['pan']);
  mixer.output.connect(context.destination);
  return { ...strip, input };
}

/** Builds the graph of each layer of a piece. Returns all that must be disconnected. */
function connectLayers(factory: NodeFactory, { input, startFrame, endFrame }: Slot, output: EngineNode) {
  const adders = factory.createGroup();
  let destination = output;
  const graphs = input.layers.map((layer, index) => {
    // Engines add the inputs of a node in any order. With two that sound, every order gives the same samples.
    if (index > 0 && index < input.layers.length - 1) {
      const adder = adders.createBus();
      adders.connectNodes(adder, destination);
      destination = adder;
    }
    const graph = createPadGraph(factory.context, { ...layer, gain: RENDER_GAIN, startFrame, destination });
    const stopFrame = Math.min(startFrame + layer.remainingFrames, endFrame);
    // The level drops between two frames. It ends a layer on its frame, and keeps a ringing filter out of the next slot.
    graph.rampParameters(layer.sound, 0, stopFrame - 0.4, stopFrame - 0.2);
    graph.stopSources(stopFrame + RENDER_QUANTUM_FRAMES);
    return graph;
  });
  return [...graphs, { disconnectNodes: adders.disconnectAll }];
}

/** Renders the pieces one after another in one offline context. Returns the two channels of each, at `RENDER_GAIN`. */
export async function renderBatch(
  audioBackend: AudioBackend,
  batch: readonly RenderRequest[],
  inputs: readonly PieceInput[],
): Promise<Float32Array[][]> {
  const slots: Slot[] = [];
  let frameCount = 0;
  for (const [index, request] of batch.entries()) {
    const input = inputs[index];
    const endFrame = frameCount + input.preRollFrames + request.frameCount;
    slots.push({ request, input, startFrame: frameCount, endFrame });
    // Slots start on a quantum boundary, because `detune` and the phone's filter update once per quantum.
    frameCount = (Math.ceil(endFrame / RENDER_QUANTUM_FRAMES) + 2) * RENDER_QUANTUM_FRAMES;
  }

  const context = audioBackend.createOfflineContext(frameCount, batch[0].layers[0].buffer.sampleRate);
  const panStrip = batch.some(({ trackPan }) => trackPan !== 0) ? createPanStrip(audioBackend, context, slots) : null;
  const factory = createNodeFactory(audioBackend, context);
  const graphs = slots.flatMap((slot) =>
    connectLayers(factory, slot, panStrip && slot.request.trackPan !== 0 ? panStrip.input : context.destination),
  );
  const output = getBufferChannels(await context.startRendering());
  for (const graph of [...graphs, panStrip]) graph?.disconnectNodes();
  return slots.map(({ request, endFrame }) => {
    const channels = output.map((channel) => createView(channel, endFrame - request.frameCount, endFrame));
    applyCrossfades(request, channels);
    return channels;
  });
}
