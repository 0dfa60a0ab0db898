import { createLiveEngine, type LiveEngine } from '@/src/audio/liveEngine';
import { AUDIO_BUDGET_BYTES } from '@/src/audio/memoryBudget';
import { createTransport, type RecordMode, type Transport } from '@/src/audio/transport';
import { createLayerRenderer, type LayerRenderer } from '@/src/export/layerRenders';
import { getSampleIds } from '@/src/model/kit';
import type { Track } from '@/src/model/project';
import type { Song } from '@/src/model/song';
import type { Services } from '@/src/platform/services';
import type { Settings } from '@/src/settings/settingsStore';
import type { Library } from '@/src/storage/library';
import { createStore, type ReadableStore, type Store } from '@/src/utils/store';

import { createAutomationControls, type AutomationControls, type ControlTarget } from './automationControls';
import { startAutosave, type Autosave } from './autosave';
import { createCommands, type EditorCommands } from './commands/createCommands';
import type { UndoControls } from './editHistory';
import { createPadPlayer, type PadPlayer } from './padPlayer';
import { applyParameter, type ParameterTarget } from './parameters';
import { createInitialSelection, getSelectedTrack, type Selection } from './selection';
import { createSongHistory } from './songHistory';

/** An open project: its song with undo and autosave, its live audio, and the selection. */
export interface ProjectEditor {
  /** Changed only through `commands`, `setParameter`, takes and `history`. */
  song: ReadableStore<Song>;
  commands: EditorCommands;
  /** Applies one update of a continuous control. The updates up to `endGesture` are one undo step. */
  setParameter(target: ParameterTarget | ControlTarget, value: number): void;
  /** Also releases every control of a track; `controls.releaseControl` releases one. */
  endGesture(): void;
  controls: Omit<AutomationControls, 'moveControl'>;
  history: UndoControls<Song>;
  selection: Store<Selection>;
  autosave: Autosave;
  engine: LiveEngine;
  transport: Transport;
  padPlayer: PadPlayer;
  layerRenderer: LayerRenderer;
  /** The last failure to start the audio output, or null. */
  outputError: Store<unknown>;
  /** Starts the transport and reports a failure to `outputError`. */
  startPlayback(recordMode?: RecordMode): void;
  togglePlayback(): void;
  getSelectedTrack(): Track;
  /** Auditions a pad of the selected track's kit, which no take records. Returns its note-off. */
  triggerPad(padIndex: number, velocity: number, pitch?: number): () => void;
  /** Stops the audio and saves pending changes. */
  close(): Promise<void>;
}

export interface EditorDependencies {
  library: Library;
  settings: ReadableStore<Settings>;
  services: Pick<Services, 'audioSession' | 'device'>;
}

export async function openProjectEditor(
  { library, settings, services }: EditorDependencies,
  projectId: string,
  audioBudgetBytes = AUDIO_BUDGET_BYTES,
): Promise<ProjectEditor> {
  const storedSong = await library.projects.loadSong(projectId);
  await library.samples.loadItems(getSampleIds(storedSong.kits));

  const history = createSongHistory(storedSong, library, audioBudgetBytes);
  const releaseSamples = library.samples.retainSamples(() =>
    getSampleIds([...new Set(history.listValues().flatMap((song) => song.kits))]),
  );
  const selection = createStore(createInitialSelection(storedSong));
  const autosave = startAutosave(history, library.projects);
  const engine = createLiveEngine(library, services.audioSession, history, audioBudgetBytes);
  const transport = createTransport(engine, history, settings);
  const controls = createAutomationControls(history, engine, transport);
  const outputError = createStore<unknown>(null);
  const padPlayer = createPadPlayer({ history, selection, engine, transport, settings, onError: outputError.setState });
  const startPlayback = (recordMode?: RecordMode) =>
    void transport.startPlayback(recordMode).catch(outputError.setState);
  const getCurrentTrack = () => getSelectedTrack(history.getState(), selection.getState().trackId);

  let releaseWakeLock: (() => void) | null = null;
  transport.subscribe(() => {
    if (transport.getState().isPlaying === (releaseWakeLock !== null)) return;
    releaseWakeLock?.();
    releaseWakeLock = releaseWakeLock ? null : services.device.acquireWakeLock();
  });

  function handleFocusLoss(): void {
    if (transport.getState().isPlaying) transport.stopPlayback();
    engine.interruptOutput();
    void autosave.flushChanges();
  }

  const subscriptions = [
    services.audioSession.addInterruptionListener(handleFocusLoss),
    services.device.addForegroundListener((isForeground) => isForeground || handleFocusLoss()),
  ];

  return {
    song: history,
    commands: createCommands({ history, selection, library }),
    setParameter(target, value) {
      if (target.scope === 'track') controls.moveControl(target, value);
      else history.applyGestureEdit((song) => applyParameter(song, target, value));
    },
    endGesture: () => controls.releaseControl(),
    controls,
    history,
    selection,
    autosave,
    engine,
    transport,
    padPlayer,
    outputError,
    layerRenderer: createLayerRenderer(library, engine.buffers),
    startPlayback,
    togglePlayback: () => (transport.getState().isPlaying ? transport.stopPlayback() : startPlayback()),
    getSelectedTrack: getCurrentTrack,
    triggerPad: (padIndex, velocity, pitch = 0) => padPlayer.auditionPad({ padIndex, velocity, pitch }),
    async close() {
      for (const unsubscribe of subscriptions) unsubscribe();
      transport.stopPlayback();
      await Promise.all([autosave.close().finally(releaseSamples), engine.close()]);
    },
  };
}
