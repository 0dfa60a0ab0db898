import { memo, useEffect, useMemo, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { TOUCH_TARGET } from '@/constants/dimensions';
import { Pill } from '@/src/components/Pill';
import { splitNameEnding } from '@/src/components/splitName';
import { listRegions, type Region } from '@/src/edits/sectionEdits';
import { useAnimationFrames } from '@/src/hooks/useAnimationFrames';
import { useApplication } from '@/src/hooks/useApplication';
import { useEditor, useProject } from '@/src/hooks/useEditor';
import { useStableCallback } from '@/src/hooks/useStableCallback';
import { useStore } from '@/src/hooks/useStore';
import { countBars, getBarNumber } from '@/src/sequencing/ticks';
import { layout } from '@/src/theme/layout';
import { createStylesHook } from '@/src/theme/useColors';

import { showArrangeDialog } from './ArrangeDialog';
import { showSectionList } from './SectionListDialog';
import { showSectionMenu, toggleSectionLoop } from './sectionMenu';

const MAX_CHIP_NAME_LENGTH = 16;

/** A chip in a scrolling strip has no width limit at which its text would be cut. */
function truncateName(name: string): string {
  if ([...name].length <= MAX_CHIP_NAME_LENGTH) return name;
  const [beginning, ending] = splitNameEnding(name);
  return `${[...beginning].slice(0, MAX_CHIP_NAME_LENGTH - 1 - ending.length).join('')}…${ending}`;
}

/** Returns the index of the region under the playhead. It renders only when that changes. */
function useCurrentRegionIndex(regions: readonly Region[]): number {
  const { transport } = useEditor();
  const { timeSignature } = useProject();
  const isPlaying = useStore(transport, (state) => state.isPlaying);
  const startTick = useStore(transport, transport.getStartTick);
  const findIndex = (tick: number) => regions.findIndex(({ toBar }) => toBar >= getBarNumber(tick, timeSignature));
  const [index, setIndex] = useState(0);
  if (!isPlaying && index !== findIndex(startTick)) setIndex(findIndex(startTick));
  useAnimationFrames(isPlaying, () => {
    const nextIndex = findIndex(transport.getDisplayedTick());
    if (nextIndex !== index) setIndex(nextIndex);
  });
  return index;
}

interface RegionChipProps {
  region: Region;
  isCurrent: boolean;
  isLooped: boolean;
  /** Runs with the chip's offset in the strip when it becomes the current one. */
  onScrollRequest(x: number): void;
}

const RegionChip = memo(function RegionChip({ region, isCurrent, isLooped, onScrollRequest }: RegionChipProps) {
  const styles = useStyles();
  const editor = useEditor();
  const { playHaptic } = useApplication();
  const [x, setX] = useState(0);
  const isSection = region.sectionId !== null;
  useEffect(() => {
    if (isCurrent) onScrollRequest(x);
  }, [isCurrent, x, onScrollRequest]);

  function openMenu() {
    playHaptic('medium');
    void showSectionMenu(editor, region);
  }

  return (
    <View onLayout={({ nativeEvent }) => setX(nativeEvent.layout.x)} style={{ flexGrow: countBars(region) }}>
      <Pill
        label={truncateName(region.name)}
        aria-label={`${isSection ? 'Loop' : 'Edit'} ${region.name}`}
        icon={isLooped ? 'loop' : undefined}
        tone="highlight"
        isSelected={isSection ? isLooped : undefined}
        onPress={isSection ? () => toggleSectionLoop(editor, region) : openMenu}
        onLongPress={openMenu}
      />
      {isCurrent && !isLooped && <View style={styles.currentMark} />}
    </View>
  );
});

/** The song's sections. A tap loops one and a long press opens its menu. */
export function SectionStrip() {
  const styles = useStyles();
  const editor = useEditor();
  const project = useProject();
  const loopSectionId = useStore(editor.transport, (state) => state.loopSectionId);
  const regions = useMemo(() => listRegions(project), [project]);
  const currentIndex = useCurrentRegionIndex(regions);
  const scrollView = useRef<ScrollView>(null);
  const scrollToChip = useStableCallback((x: number) =>
    scrollView.current?.scrollTo({ x: Math.max(0, x - 2 * TOUCH_TARGET) }),
  );
  return (
    <View role="group" aria-label="Sections" style={[layout.row, layout.inset, styles.strip]}>
      <ScrollView
        ref={scrollView}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {regions.map((region, index) => (
          <RegionChip
            key={`${region.fromBar} ${region.name}`}
            region={region}
            isCurrent={regions.length > 1 && index === currentIndex}
            isLooped={loopSectionId !== null && region.sectionId === loopSectionId}
            onScrollRequest={scrollToChip}
          />
        ))}
      </ScrollView>
      {regions.length === 1 && <Pill icon="duplicate" label="Arrange song" onPress={() => showArrangeDialog(editor)} />}
      <Pill icon="sections" aria-label="Edit sections" onPress={() => showSectionList(editor)} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  strip: { gap: 5, marginTop: -4, marginBottom: 2 },
  chips: { flexGrow: 1, gap: 3 },
  currentMark: {
    position: 'absolute',
    left: 10,
    right: 10,
    bottom: 6,
    height: 2,
    borderRadius: 1,
    pointerEvents: 'none',
    backgroundColor: colors.accent,
  },
}));
