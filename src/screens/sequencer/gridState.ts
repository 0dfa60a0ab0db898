import type { ProjectEditor } from '@/src/editor/projectEditor';
import type { NoteEvent } from '@/src/model/project';
import { getTrackNotes } from '@/src/model/song';
import { createStore, type Store } from '@/src/utils/store';

export const MIN_ZOOM = 1 / 16;
export const MAX_ZOOM = 4;

/** A position in the song and in the list of rows, where row 0 is at the bottom. Both may be fractional. */
export interface GridPosition {
  tick: number;
  row: number;
}

/** The view and tool state of the note grid. It is neither stored nor undoable. */
export interface GridState {
  /** What a drag on the cells does. */
  tool: 'scroll' | 'paint' | 'select';
  /** `steps` shows the pads in use and one cell per note; `roll` shows all pads and note lengths. */
  viewMode: 'steps' | 'roll';
  zoom: number;
  scrollTick: number;
  scrollRow: number;
  /** A tick that the grid scrolls into view when it next renders. */
  requestedTick: number | null;
  /** A touch on the grid during playback suspends following until playback stops. */
  follow: 'on' | 'suspended' | 'off';
  selectedIds: ReadonlySet<string>;
  clipboard: readonly NoteEvent[];
  pasteTick: number | null;
  selectionBox: [GridPosition, GridPosition] | null;
  /** The value under the finger during a drag in the velocity lane. */
  draggedVelocity: number | null;
  quantizeStrength: number;
}

export const NO_SELECTION: ReadonlySet<string> = new Set();

const INITIAL_STATE: GridState = {
  tool: 'scroll',
  viewMode: 'steps',
  zoom: 1,
  scrollTick: 0,
  scrollRow: 0,
  requestedTick: null,
  follow: 'on',
  selectedIds: NO_SELECTION,
  clipboard: [],
  pasteTick: null,
  selectionBox: null,
  draggedVelocity: null,
  quantizeStrength: 1,
};

const storesByEditor = new WeakMap<ProjectEditor, Store<GridState>>();

/** Creates a store whose view returns to the start position when that moves, and when followed playback stops. */
function createGridStore(editor: ProjectEditor): Store<GridState> {
  const { transport } = editor;
  let startTick = transport.getStartTick();
  const store = createStore<GridState>({ ...INITIAL_STATE, requestedTick: startTick });
  transport.subscribe(() => {
    const { follow } = store.getState();
    const isStopped = !transport.getState().isPlaying;
    const hasMoved = startTick !== transport.getStartTick();
    startTick = transport.getStartTick();
    if (hasMoved || (isStopped && follow === 'on')) updateGrid(editor, { requestedTick: startTick });
    if (isStopped && follow === 'suspended') updateGrid(editor, { follow: 'on' });
  });
  return store;
}

/** Returns the grid state of an open project. It outlives the Sequencer tab, which unmounts when it is hidden. */
export function getGridStore(editor: ProjectEditor): Store<GridState> {
  const store = storesByEditor.get(editor) ?? createGridStore(editor);
  storesByEditor.set(editor, store);
  return store;
}

/** Applies `changes`, and notifies nobody if they change nothing. */
export function updateGrid(editor: ProjectEditor, changes: Partial<GridState>): void {
  const store = getGridStore(editor);
  const state = store.getState();
  const names = Object.keys(changes) as (keyof GridState)[];
  if (names.some((name) => state[name] !== changes[name])) store.setState({ ...state, ...changes });
}

export function suspendFollowing(editor: ProjectEditor): void {
  const isFollowing = editor.transport.getState().isPlaying && getGridStore(editor).getState().follow === 'on';
  if (isFollowing) updateGrid(editor, { follow: 'suspended' });
}

/** Returns the notes of the selected track. */
export function getGridNotes(editor: ProjectEditor): readonly NoteEvent[] {
  return getTrackNotes(editor.song.getState(), editor.getSelectedTrack().id);
}

export function getSelectedNotes(editor: ProjectEditor): NoteEvent[] {
  const { selectedIds } = getGridStore(editor).getState();
  return selectedIds.size === 0 ? [] : getGridNotes(editor).filter((note) => selectedIds.has(note.id));
}

export function selectNotes(editor: ProjectEditor, notes: readonly NoteEvent[]): void {
  updateGrid(editor, { selectedIds: new Set(notes.map((note) => note.id)) });
}
