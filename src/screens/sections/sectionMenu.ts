import { showActionMenu } from '@/src/components/dialogs/ActionMenu';
import { promptName, promptNumber } from '@/src/components/dialogs/prompts';
import { runTask } from '@/src/components/dialogs/runTask';
import { showToast } from '@/src/components/Toast';
import type { ProjectEditor } from '@/src/editor/projectEditor';
import { listRegions, type Region } from '@/src/edits/sectionEdits';
import { getTrackNotes } from '@/src/model/song';
import { getBarNotes } from '@/src/sequencing/barNotes';
import { countBars, formatBars, getTickRange } from '@/src/sequencing/ticks';

export function duplicateSection({ commands }: ProjectEditor, region: Region): Promise<void> {
  return runTask('Duplicating', (task) => commands.duplicateRegion(region, task));
}

/** Loops the section of `region`, or stops looping it. */
export function toggleSectionLoop({ song, transport }: ProjectEditor, region: Region): void {
  const { loopSectionId, isPlaying } = transport.getState();
  transport.setLoopSection(loopSectionId === region.sectionId ? null : region.sectionId);
  if (!isPlaying) transport.seekToTick(getTickRange(region, song.getState().project.timeSignature).startTick);
}

export function showSectionMenu(editor: ProjectEditor, region: Region): Promise<void> {
  const { commands } = editor;
  const currentSong = editor.song.getState();
  const { project } = currentSong;
  const regions = listRegions(project);
  const previousRegion = regions.find(({ toBar }) => toBar === region.fromBar - 1);
  const nextRegion = regions.find(({ fromBar }) => fromBar === region.toBar + 1);
  const section = project.sections.find(({ id }) => id === region.sectionId);
  const playingTracks = currentSong.tracks.filter(
    ({ id }) => getBarNotes(project, getTrackNotes(currentSong, id), region).length > 0,
  );

  const moveAfterBar = (afterBar: number) => runTask('Moving', (task) => commands.moveRegion(region, afterBar, task));

  function showMoveMenu() {
    const positions = [
      { label: 'At the start', afterBar: 0 },
      ...regions.map(({ name, toBar }) => ({ label: `After ${name}`, afterBar: toBar })),
    ].filter(({ afterBar }) => afterBar !== region.toBar && afterBar !== region.fromBar - 1);
    return showActionMenu(
      `Move ${region.name}`,
      positions.map(({ label, afterBar }) => ({ label, onSelect: () => moveAfterBar(afterBar) })),
    );
  }

  async function renameSection() {
    const name = await promptName('Section name', section?.name ?? '');
    // The section's own bars are kept, including any past the end of the song.
    if (name !== null) commands.saveRegion({ ...region, ...section, name });
  }

  async function splitSection() {
    const value = region.fromBar + Math.floor(countBars(region) / 2);
    const bar = await promptNumber({
      title: 'Split before bar',
      value,
      min: region.fromBar + 1,
      max: region.toBar,
      step: 1,
    });
    if (bar !== null) commands.splitRegion(region, bar);
  }

  const showClearMenu = () =>
    showActionMenu(
      `Clear a track in ${region.name}`,
      playingTracks.map(({ id, name }) => ({
        label: name,
        onSelect() {
          commands.clearTrackBars(id, region);
          showToast(`Cleared ${name} in ${region.name}`);
        },
      })),
    );

  return showActionMenu(section ? `${region.name} · ${formatBars(region)}` : region.name, [
    { label: section ? 'Rename' : 'Name this section', icon: 'edit', onSelect: renameSection },
    section !== undefined && {
      label: editor.transport.getState().loopSectionId === section.id ? 'Stop looping' : 'Loop',
      icon: 'loop',
      onSelect: () => toggleSectionLoop(editor, region),
    },
    { label: 'Duplicate', icon: 'duplicate', onSelect: () => duplicateSection(editor, region) },
    {
      label: 'Double its length',
      icon: 'follow',
      onSelect: () => runTask('Doubling', (task) => commands.doubleRegion(region, task)),
    },
    countBars(region) > 1 && { label: 'Split', icon: 'cut', onSelect: splitSection },
    previousRegion !== undefined && {
      label: 'Move earlier',
      icon: 'arrowLeft',
      onSelect: () => moveAfterBar(previousRegion.fromBar - 1),
    },
    nextRegion !== undefined && {
      label: 'Move later',
      icon: 'arrowRight',
      onSelect: () => moveAfterBar(nextRegion.toBar),
    },
    regions.length > 2 && { label: 'Move to position', icon: 'reverse', onSelect: showMoveMenu },
    { label: 'Clear a track', icon: 'erase', isDisabled: playingTracks.length === 0, onSelect: showClearMenu },
    regions.length > 1 && {
      label: 'Delete',
      icon: 'delete',
      isDestructive: true,
      async onSelect() {
        await runTask('Deleting', (task) => commands.deleteRegion(region, task));
        showToast('Section deleted. Undo brings it back.');
      },
    },
  ]);
}
