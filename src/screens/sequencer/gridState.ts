import type { ProjectEditor } from '@/src/editor/projectEditor';
import type { NoteClip } from '@/src/edits/noteClips';
import type { BarRange, NoteEvent } from '@/src/model/project';
import { getTrackNotes } from '@/src/model/song';
import { getBarNotes } from '@/src/sequencing/barNotes';
import { getBarNumber, getBarTicks } from '@/src/sequencing/ticks';
import { createStore, patchState, type Store } from '@/src/utils/store';

export const MIN_ZOOM = 1 / 16;
export const MAX_ZOOM = 4;

/** A position in the song and in the list of rows, where row 0 is at the bottom. Both may be fractional. */
export interface GridPosition {
  tick: number;
  row: number;
}

/** The view and tool state of the note grid. It is neither stored nor undoable. */
export interface GridState {
  pane: 'notes' | 'song';
  /** What a drag on the cells does. */
  tool: 'scroll' | 'paint' | 'select';
  /** `steps` has the pads in use and one cell per note. `pads` (all pads) and `roll` (one pad's pitches) show lengths. */
  viewMode: 'steps' | 'pads' | 'roll';
  zoom: number;
  /** Shows exactly one bar, whatever `zoom` is. */
  fitsBar: boolean;
  scrollTick: number;
  scrollRow: number;
  /** A tick that the grid scrolls into view when it next renders. */
  requestedTick: number | null;
  /** Set while no pad has been chosen since the track was. The grid then selects a pad that the track plays. */
  needsPad: boolean;
  /** A touch on the grid during playback suspends following until playback stops. */
  follow: 'on' | 'suspended' | 'off';
  selectedIds: ReadonlySet<string>;
  /** Set if the selection was made as whole bars. */
  selectedBars: BarRange | null;
  clipboard: NoteClip | null;
  pasteTick: number | null;
  selectionBox: [GridPosition, GridPosition] | null;
  /** The value under the finger during a drag in the velocity lane. */
  draggedVelocity: number | null;
  quantizeStrength: number;
}

const INITIAL_STATE: GridState = {
  pane: 'notes',
  tool: 'scroll',
  viewMode: 'steps',
  zoom: 1,
  fitsBar: false,
  scrollTick: 0,
  scrollRow: 0,
  requestedTick: null,
  needsPad: false,
  follow: 'on',
  selectedIds: new Set(),
  selectedBars: null,
  clipboard: null,
  pasteTick: null,
  selectionBox: null,
  draggedVelocity: null,
  quantizeStrength: 1,
};

const storesByEditor = new WeakMap<ProjectEditor, Store<GridState>>();

/** Creates a store whose view returns to the start position when that moves, and when followed playback stops. */
function createGridStore(editor: ProjectEditor): Store<GridState> {
  const { transport, selection } = editor;
  let previousSelection = selection.getState();
  let startTick = transport.getStartTick();
  const store = createStore<GridState>({
    ...INITIAL_STATE,
    requestedTick: startTick,
    needsPad: previousSelection.padIndex === 0,
  });
  selection.subscribe(() => {
    const { trackId, padIndex } = selection.getState();
    if (padIndex !== previousSelection.padIndex) updateGrid(editor, { needsPad: false });
    else if (trackId !== previousSelection.trackId) updateGrid(editor, { needsPad: true });
    previousSelection = selection.getState();
  });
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

/** Returns the notes that the grid has rows for: those of the selected track or, in the piano roll, of its selected pad. */
export function getGridNotes(editor: ProjectEditor): readonly NoteEvent[] {
  const notes = getTrackNotes(editor.song.getState(), editor.getSelectedTrack().id);
  return filterGridNotes(notes, getGridStore(editor).getState().viewMode, editor.selection.getState().padIndex);
}

export function filterGridNotes(notes: readonly NoteEvent[], viewMode: GridState['viewMode'], padIndex: number) {
  return viewMode === 'roll' ? notes.filter((note) => note.padIndex === padIndex) : notes;
}

export function getSelectedNotes(editor: ProjectEditor): NoteEvent[] {
  const { selectedIds } = getGridStore(editor).getState();
  return selectedIds.size === 0 ? [] : getGridNotes(editor).filter((note) => selectedIds.has(note.id));
}

export function selectNotes(
  editor: ProjectEditor,
  notes: readonly NoteEvent[],
  selectedBars: BarRange | null = null,
): void {
  updateGrid(editor, { selectedIds: new Set(notes.map((note) => note.id)), selectedBars });
}

/** Returns the bar in which the view starts. */
export function getViewBar(editor: ProjectEditor): number {
  const { timeSignature, lengthBars } = editor.song.getState().project;
  return Math.min(lengthBars, getBarNumber(getGridStore(editor).getState().scrollTick, timeSignature));
}

export function scrollToBar(editor: ProjectEditor, bar: number): void {
  suspendFollowing(editor);
  const scrollTick = (bar - 1) * getBarTicks(editor.song.getState().project.timeSignature);
  updateGrid(editor, { scrollTick, requestedTick: null });
}

/** Shows the note grid of a track from `bar`, on the first pad that the track plays from there. */
export function openTrackNotes(editor: ProjectEditor, trackId: string, bar: number): void {
  const song = editor.song.getState();
  const bars = { fromBar: bar, toBar: song.project.lengthBars };
  const { padIndex } =
    getBarNotes(song.project, getTrackNotes(song, trackId), bars).at(0) ?? editor.selection.getState();
  patchState(editor.selection, { trackId, padIndex });
  scrollToBar(editor, bar);
  updateGrid(editor, { pane: 'notes' });
}
