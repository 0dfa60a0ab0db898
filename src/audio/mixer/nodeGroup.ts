import type {
  AudioBackend,
  EngineContext,
  EngineFilter,
  EngineGain,
  EngineNode,
  EngineSource,
} from '@/src/platform/audioBackend';

import { RENDER_QUANTUM_FRAMES } from '../contextTime';

/** Nodes that are disconnected together. */
export interface NodeGroup {
  context: EngineContext;
  /** Counts a node that was created on `context`. */
  addNode<Node extends EngineNode>(node: Node): Node;
  /** Creates a gain with its own buffer, as the phone's engine needs for a node with several outputs and for each of them. */
  createGain(): EngineGain;
  /** Creates such a gain with a silent input: the phone's engine stops a node, and all after it, with its last input. */
  createBus(): EngineGain;
  createFilter(): EngineFilter;
  createDelay(frameCount: number): EngineNode;
  connectNodes<Destination extends EngineNode>(node: EngineNode, destination: Destination): Destination;
  disconnectNodes(node: EngineNode, destination: EngineNode): void;
  disconnectAll(): void;
}

export interface NodeFactory {
  context: EngineContext;
  createGroup(): NodeGroup;
  /** Stops the silent input of the existing buses, so that each effect stops once its tail has ended. */
  stopBuses(time: number): void;
  /** Returns the number of nodes created, connected and disconnected so far. */
  getOperationCount(): number;
}

const SILENCE_FRAMES = 64 * RENDER_QUANTUM_FRAMES;
/** The phone's delay line writes a quantum before it reads one. */
const DELAY_MARGIN_FRAMES = 2 * RENDER_QUANTUM_FRAMES;

export function createNodeFactory(backend: AudioBackend, context: EngineContext): NodeFactory {
  const { sampleRate } = context;
  let operationCount = 0;
  let silence: EngineSource | null = null;

  function addNode<Node extends EngineNode>(node: Node): Node {
    operationCount++;
    return node;
  }

  function getSilence(): EngineSource {
    if (silence) return silence;
    silence = addNode(context.createBufferSource());
    silence.buffer = context.createBuffer(2, SILENCE_FRAMES, sampleRate);
    silence.loop = true;
    silence.start(0);
    return silence;
  }

  function createGroup(): NodeGroup {
    let connections: [EngineNode, EngineNode][] = [];
    const group: NodeGroup = {
      context,
      addNode,
      createGain: () => addNode(backend.createStereoGain(context)),
      createBus: () => group.connectNodes(getSilence(), group.createGain()),
      createFilter: () => addNode(backend.createStereoFilter(context)),
      createDelay: (frameCount) =>
        addNode(
          backend.createStereoDelay(context, frameCount / sampleRate, (frameCount + DELAY_MARGIN_FRAMES) / sampleRate),
        ),
      connectNodes(node, destination) {
        node.connect(destination);
        connections.push([node, destination]);
        operationCount++;
        return destination;
      },
      disconnectNodes(node, destination) {
        node.disconnect(destination);
        connections = connections.filter((connection) => connection[0] !== node || connection[1] !== destination);
        operationCount++;
      },
      disconnectAll: () => connections.forEach(([node, destination]) => group.disconnectNodes(node, destination)),
    };
    return group;
  }

  return { context, createGroup, stopBuses: (time) => silence?.stop(time), getOperationCount: () => operationCount };
}
