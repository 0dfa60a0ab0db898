import { createIdentityEdit } from '@/src/dsp/sampleEdit';
import { applyParameter } from '@/src/editor/parameters';
import { planArrangement } from '@/src/edits/arrangeLoop';
import { LANE_SHAPES } from '@/src/edits/automationEdits';
import { copyTrackBars } from '@/src/edits/barClips';
import { findAppliedChops } from '@/src/edits/chopLayout';
import { createNoteClip } from '@/src/edits/noteClips';
import { getMoveDelta, moveNote } from '@/src/edits/noteEdits';
import { createStepNote } from '@/src/edits/noteSteps';
import { listRegions } from '@/src/edits/sectionEdits';
import { updateTrack } from '@/src/edits/songEdits';
import { QUANTIZE_GRIDS } from '@/src/model/project';
import { getKit, getTrackNotes } from '@/src/model/song';
import { getStep, listSteps } from '@/src/sequencing/gridSteps';
import { getSongTicks, getTickRange } from '@/src/sequencing/ticks';

const EARLY_LIMIT_TICKS = 120;
const TAKE_TICKS = 720;
/** Covers quantizing or swing, and the ticks that pass between two steps of the clock. */
const TAKE_MARGIN_TICKS = 720;

/**
 * Lists edits of `song` with random arguments, each as `[commandName, arguments, scope]`. A scope names the `parts` of
 * the song that may change, the existing notes that may (`hasNote`), the track that may gain notes (`addsTo`, or true
 * for any), and whether the command `movesBars`. `applyEdit` stands for a continuous control,
 * and `recordTake` for a take.
 */
export function listCommandCases(song, { sample, samples, kit, midiSequence }, getRandom) {
  const pickItem = (items) => items[Math.floor(getRandom() * items.length)];
  const pickInteger = (min, max) => min + Math.floor(getRandom() * (max - min + 1));
  const { project } = song;
  const track = pickItem(song.tracks);
  const { id: trackId, kitId } = track;
  const notes = getTrackNotes(song, trackId).filter(() => getRandom() < 0.5);
  const region = pickItem(listRegions(project));
  const otherRegion = pickItem(listRegions(project));
  const tick = getStep(project, getRandom() * getSongTicks(project)).startTick;
  const stepTicks = listSteps(project, { startTick: tick, endTick: tick + 960 }).map(({ startTick }) => startTick);
  const padIndex = pickItem([0, 1, 2, 63]);
  const row = { padIndex, pitch: pickItem([null, 0, 7]) };
  const padScope = { kitId, padIndexes: [padIndex] };
  const lane = { trackId, name: pickItem(['volume', 'filter', 'reverbSend', 'delaySend']) };
  const name = pickItem(['Kick', 'Drop 808', 'Track 2']);
  const isOn = getRandom() < 0.5;
  const amount = getRandom();

  const isOnTrack = (note) => note.trackId === trackId;
  const isSelected = (note) => notes.includes(note);
  const hasSelectedSound = (note) =>
    isOnTrack(note) && notes.some((other) => other.padIndex === note.padIndex && other.pitch === note.pitch);
  function isInRegion(note) {
    const { startTick, endTick } = getTickRange(region, project.timeSignature);
    const ticks = [note.tick, ...(note.tick < getSongTicks(project) ? [note.tick - getSongTicks(project)] : [])];
    return isOnTrack(note) && ticks.some((value) => value > startTick - EARLY_LIMIT_TICKS && value < endTick);
  }
  function isNearTake(note) {
    const songTicks = getSongTicks(project);
    const offsetTicks = (((note.tick - tick + TAKE_MARGIN_TICKS) % songTicks) + songTicks) % songTicks;
    return isOnTrack(note) && note.tick < songTicks && offsetTicks < TAKE_TICKS + 2 * TAKE_MARGIN_TICKS;
  }
  function createTakeCase(recordMode, padAction) {
    const press = { padIndex, pitch: row.pitch ?? 0, velocity: 90 };
    const take = { recordMode, padAction, press, startTick: tick, tickCount: TAKE_TICKS, lane, laneValue: amount };
    const replacesAllPads = recordMode === 'replace' && padAction !== 'erase';
    const hasNote = (note) => isNearTake(note) && (replacesAllPads || note.padIndex === padIndex);
    return ['recordTake', [take], { parts: [trackId], hasNote, addsTo: padAction !== 'erase' && trackId }];
  }
  const sampleEdit = {
    ...createIdentityEdit(sample.frames),
    range: { start: 500, end: 500 + sample.frames },
    isReversed: isOn,
  };
  const setParameter = (target, value) => ['applyEdit', [(current) => applyParameter(current, target, value)]];
  const withScope = (scope, ...cases) => cases.filter(Boolean).map((commandCase) => [...commandCase, scope]);
  function createSlicingCase(cuts) {
    const earlierChops = findAppliedChops(getKit(song, kitId), sample, samples);
    const plan = {
      kitId,
      source: sample,
      cuts,
      startPadIndex: padIndex,
      sourceBpm: 96,
      tempoMode: 'repitch',
      earlierChops,
      writesPattern: isOn,
    };
    const hasNote = (note) => earlierChops && note.padIndex - earlierChops.startPadIndex in [0, ...earlierChops.cuts];
    return ['applySlices', [plan], { parts: isOn ? ['project', 'tracks', 'kits'] : ['kits'], hasNote, addsTo: isOn }];
  }
  const hasNotes = notes.length > 0;
  const hasLayer = getKit(song, kitId).pads[padIndex].layers.length > 0;
  const hasLane = lane.name in track.automation;

  return [
    ...withScope(
      { parts: ['project'] },
      ['renameProject', [name]],
      ['setQuantizeGrid', [pickItem(QUANTIZE_GRIDS)]],
      ['setSwing', [pickInteger(50, 75)]],
      ['setSwingGrid', [pickItem(['1/8', '1/16'])]],
      ['setTimeSignature', [{ num: pickInteger(1, 7), den: pickItem([4, 8]) }]],
      ['extendSongToLastNote', []],
      ['saveRegion', [{ ...region, name }]],
      region.toBar > region.fromBar && ['splitRegion', [region, pickInteger(region.fromBar + 1, region.toBar)]],
      ['setReverb', [{ decaySeconds: 0.3 + amount }]],
      ['setDelay', [{ timeTicks: 480, feedback: amount }]],
      setParameter({ scope: 'project', name: 'bpm' }, pickInteger(20, 310)),
      setParameter({ scope: 'project', name: 'lengthBars' }, pickInteger(0, 20)),
    ),
    ...withScope(
      { parts: ['project', 'tracks'], movesBars: true, addsTo: true },
      ['appendSection', []],
      ['duplicateRegion', [region]],
      ['doubleRegion', [region]],
    ),
    [
      'moveRegion',
      [region, otherRegion.fromBar > region.fromBar ? otherRegion.toBar : 0],
      { parts: ['project', 'tracks'], movesBars: true },
    ],
    [
      'deleteRegion',
      [region],
      { parts: ['project', 'tracks'], movesBars: true, hasNote: (note) => isInRegion({ ...note, trackId }) },
    ],
    [
      'arrangeLoop',
      [planArrangement(project, 1), [trackId]],
      {
        parts: ['project', 'tracks'],
        movesBars: true,
        addsTo: true,
        hasNote: (note) => note.tick < getSongTicks(project),
      },
    ],

    ...withScope(
      { parts: ['tracks'] },
      ['addTrack', []],
      ['moveTrack', [trackId, pickInteger(1, song.tracks.length)]],
      ['clearSolo', []],
    ),
    ...withScope(
      { parts: [trackId] },
      ['renameTrack', [trackId, name]],
      ['setTrackMuted', [trackId, isOn]],
      ['setTrackSolo', [trackId, isOn]],
      ['applyEdit', [(current) => updateTrack(current, trackId, { [isOn ? 'pan' : lane.name]: amount })]],
      ['writeLaneShape', [[trackId], pickItem(Object.keys(LANE_SHAPES)), region]],
      ['addLanePoint', [lane, { tick, value: amount }]],
      hasLane && ['moveLanePoint', [lane, 0, { tick, value: amount }]],
      hasLane && ['deleteLanePoint', [lane, 0]],
      ['clearLanes', [[trackId], lane.name, region]],
    ),
    ...withScope({ parts: ['tracks'], addsTo: true }, ['duplicateTrack', [trackId]], ['explodeTrack', [trackId]]),
    ['deleteTrack', [trackId], { parts: ['tracks', 'kits'], hasNote: isOnTrack }],
    ['importMidi', [midiSequence, { usesFileTiming: isOn }], { parts: ['project', 'tracks'], addsTo: true }],

    ...withScope(
      { hasNote: isSelected },
      ['deleteNotes', [trackId, notes]],
      ['setVelocity', [trackId, notes, pickInteger(1, 127)]],
      ['offsetVelocity', [trackId, notes, pickInteger(-99, 99)]],
      ['quantizeNotes', [trackId, notes, pickItem([0.5, 1])]],
      ['unquantizeNotes', [trackId, notes]],
      hasNotes && ['offsetNotes', [trackId, notes, { stepCount: pickInteger(-1, 1), semitones: pickInteger(-12, 12) }]],
      hasNotes && ['resizeNotes', [trackId, notes, tick]],
    ),
    ...withScope(
      { hasNote: hasSelectedSound },
      hasNotes && [
        'dropNotes',
        [trackId, notes, notes.map((note) => moveNote(project, note, getMoveDelta(project, notes, tick)))],
      ],
    ),
    ...withScope(
      { parts: ['project'], hasNote: hasSelectedSound, addsTo: trackId },
      hasNotes && ['pasteNotes', [trackId, createNoteClip(project, notes), tick]],
    ),
    ['addNote', [createStepNote(project, trackId, row, tick)], { parts: [trackId], addsTo: trackId }],
    [
      'paintSteps',
      [trackId, row, stepTicks],
      {
        parts: [trackId],
        addsTo: trackId,
        hasNote: (note) => isOnTrack(note) && note.padIndex === padIndex && stepTicks.includes(note.tick),
      },
    ],
    ...['play', 'repeat', 'erase'].flatMap((padAction) =>
      ['replace', 'overdub'].map((recordMode) => createTakeCase(recordMode, padAction)),
    ),
    ['clearTrackNotes', [trackId], { hasNote: isOnTrack }],
    ['clearTrackBars', [trackId, region], { hasNote: isInRegion }],
    [
      'pasteTrackBars',
      [trackId, copyTrackBars(song, pickItem(song.tracks).id, otherRegion), region],
      { parts: [trackId], hasNote: isInRegion, addsTo: trackId },
    ],

    ...withScope(
      { parts: [trackId, 'kits'] },
      ['loadKitForTrack', [trackId, kit]],
      ['setTrackKit', [trackId, project.kitId]],
    ),
    ...[[2000], [900, 2500], [1000, 2000, 3000]].map(createSlicingCase),
    ...withScope(
      { parts: ['kits'] },
      ['loadKit', [kitId, kit]],
      ['assignSample', [kitId, padIndex, sample]],
      ['pastePad', [kitId, padIndex, kit.pads[0]]],
      ['addLayer', [kitId, padIndex, sample]],
      hasLayer && ['renamePad', [kitId, padIndex, name]],
      hasLayer && ['removeLayer', [kitId, padIndex, 0]],
      hasLayer && ['replaceLayerSample', [kitId, padIndex, 0, sample.id]],
      hasLayer && ['assignEditedSample', [kitId, padIndex, 0, sample, sampleEdit]],
      hasLayer && ['setLoopMode', [padScope, pickItem(['off', 'forward', 'alternate'])]],
      hasLayer && setParameter({ ...padScope, scope: 'layer', layerIndex: 0, name: 'velMin' }, pickInteger(1, 127)),
      ['clearPads', [padScope]],
      ['setPadsMuted', [padScope, isOn]],
      ['setVoiceMode', [padScope, 'mono']],
      ['setPlayMode', [padScope, 'gate']],
      ['setTempoFit', [padScope, { sourceBpm: 96, tempoMode: pickItem(['repitch', 'stretch']) }]],
      ['correctUnfittedPads', [sample.id, 88]],
      ['setFilterType', [padScope, 'bandpass']],
      ['setLfoOptions', [padScope, { shape: 'saw' }]],
      setParameter({ ...padScope, scope: 'pad', name: pickItem(['level', 'pan', 'resonance', 'lfoDepth']) }, amount),
      setParameter(
        { ...padScope, scope: 'pad', name: pickItem(['semitones', 'releaseMs', 'loopEnd']) },
        pickInteger(0, 30),
      ),
    ),
  ];
}
