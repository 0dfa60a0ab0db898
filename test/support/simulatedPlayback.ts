import type { LiveEngine } from '@/src/audio/liveEngine';
import { createTransport } from '@/src/audio/transport';
import { createAutomationControls } from '@/src/editor/automationControls';
import type { CommandContext } from '@/src/editor/commands/commandContext';
import { createPadPlayer } from '@/src/editor/padPlayer';
import type { Settings } from '@/src/settings/settingsStore';
import { createEmitter, createStore } from '@/src/utils/store';

export const PROCESS_INTERVAL_SECONDS = 0.02;

/** Creates a transport, pads and mixer controls on a simulated clock. The engine is a stand-in that builds no nodes. */
export function createSimulatedPlayback(
  { history, selection }: Pick<CommandContext, 'history' | 'selection'>,
  sampleRate = 48000,
) {
  const context = { currentTime: 0, sampleRate };
  const mixer = { getOperationCount: () => 0, addSpan() {}, clearSpans() {}, overrideControl() {} };
  const voicePool = { startVoice: () => 0, releaseVoice() {}, cancelVoice() {}, stopVoices() {} };
  const output = { context, voicePool, mixer, metronome: { cancelClicks() {} } };
  const processEvents = createEmitter<void>();
  const engine = {
    loading: createStore({ isLoading: false }),
    getRunningOutput: () => output,
    resumeOutput: async () => output,
    getMixer: () => mixer,
    addProcessListener: processEvents.addListener,
  } as unknown as LiveEngine;
  const settings = createStore({ countInBars: 0, latencyOffsetMs: 0, isMetronomeEnabled: false } as Settings);
  const transport = createTransport(engine, history, settings);
  return {
    transport,
    controls: createAutomationControls(history, engine, transport),
    padPlayer: createPadPlayer({ history, selection, engine, transport, settings, onError: console.error }),
    /** Advances the clock by `PROCESS_INTERVAL_SECONDS` and runs what the engine's timer would. */
    advanceClock(): void {
      context.currentTime += PROCESS_INTERVAL_SECONDS;
      processEvents.emit();
    },
  };
}
