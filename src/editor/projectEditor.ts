import { createLiveEngine, type LiveEngine } from '@/src/audio/liveEngine';
import { createTransport, type RecordMode, type Transport } from '@/src/audio/transport';
import { addTrack } from '@/src/edits/songEdits';
import { createLayerRenderer, type LayerRenderer } from '@/src/export/layerRenders';
import { getSampleIds } from '@/src/model/kit';
import type { BarRange, Track } from '@/src/model/project';
import type { Song } from '@/src/model/song';
import type { Services } from '@/src/platform/services';
import type { Settings } from '@/src/settings/settingsStore';
import type { Library } from '@/src/storage/library';
import { createStore, patchState, type ReadableStore, type Store } from '@/src/utils/store';

import { startAutosave, type Autosave } from './autosave';
import { createEditHistory, type EditHistory } from './editHistory';
import { createPadTrigger } from './padTrigger';

/** What the screens of a project have in common. It is neither stored nor undoable. */
export interface Selection {
  /** May name a deleted track; resolve it with `getSelectedTrack`. */
  trackId: string;
  /** Also determines the visible bank. */
  padIndex: number;
  /** Null exports the whole song. */
  exportRange: BarRange | null;
}

/** An open project: its song with undo and autosave, its live audio, and the selection. */
export interface ProjectEditor {
  song: EditHistory<Song>;
  selection: Store<Selection>;
  autosave: Autosave;
  engine: LiveEngine;
  transport: Transport;
  layerRenderer: LayerRenderer;
  /** The last failure to start the audio output, or null. */
  outputError: Store<unknown>;
  /** Starts the transport and reports a failure to `outputError`. */
  startPlayback(recordMode?: RecordMode): void;
  togglePlayback(): void;
  getSelectedTrack(): Track;
  /** Throws a `UserError` at the track limit. */
  addAndSelectTrack(): void;
  /** Plays, and while recording records, a pad of the selected track's kit. Returns its note-off. */
  triggerPad(padIndex: number, velocity: number): () => void;
  /** Stops the audio and saves pending changes. */
  close(): Promise<void>;
}

export interface EditorDependencies {
  library: Library;
  settings: ReadableStore<Settings>;
  services: Pick<Services, 'audioSession' | 'device'>;
}

export function getSelectedTrack(song: Song, trackId: string): Track {
  return song.tracks.find((track) => track.id === trackId) ?? song.tracks[song.tracks.length - 1];
}

export async function openProjectEditor(
  { library, settings, services }: EditorDependencies,
  projectId: string,
): Promise<ProjectEditor> {
  const storedSong = await library.projects.loadSong(projectId);
  await library.samples.loadItems(getSampleIds(storedSong.kits));

  const song = createEditHistory(storedSong);
  const selection = createStore<Selection>({ trackId: storedSong.tracks[0].id, padIndex: 0, exportRange: null });
  const autosave = startAutosave(song, library.projects);
  const engine = createLiveEngine(library, services.audioSession, song);
  const transport = createTransport(engine, song, settings);
  const outputError = createStore<unknown>(null);
  const triggerPad = createPadTrigger({ song, engine, transport, settings, onError: outputError.setState });
  const startPlayback = (recordMode?: RecordMode) =>
    void transport.startPlayback(recordMode).catch(outputError.setState);
  const getCurrentTrack = () => getSelectedTrack(song.getState(), selection.getState().trackId);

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
    song,
    selection,
    autosave,
    engine,
    transport,
    outputError,
    layerRenderer: createLayerRenderer(library, engine.buffers),
    startPlayback,
    togglePlayback: () => (transport.getState().isPlaying ? transport.stopPlayback() : startPlayback()),
    getSelectedTrack: getCurrentTrack,
    addAndSelectTrack() {
      song.applyEdit(addTrack);
      const { tracks } = song.getState();
      patchState(selection, { trackId: tracks[tracks.length - 1].id });
    },
    triggerPad: (padIndex, velocity) => triggerPad(getCurrentTrack(), padIndex, velocity),
    async close() {
      for (const unsubscribe of subscriptions) unsubscribe();
      transport.stopPlayback();
      await Promise.all([autosave.close(), engine.close()]);
    },
  };
}
