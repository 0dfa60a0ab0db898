import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_INSET } from '@/constants/dimensions';
import { Surface } from '@/src/components/Surface';
import { ToolStrip, type Tool } from '@/src/components/ToolStrip';
import { getRangeLength } from '@/src/dsp/sampleEdit';
import { useIsTwoPane } from '@/src/hooks/useIsTwoPane';

import { FadePanel, GainPanel, NormalizePanel, ReversePanel, TrimPanel } from './ToolPanels';
import type { DraftEditing } from './useSampleDraft';

const PANELS = { trim: TrimPanel, fade: FadePanel, reverse: ReversePanel, normalize: NormalizePanel, gain: GainPanel };
type ToolId = keyof typeof PANELS;

/** The selected tool's panel over the tool strip. A wide window shows all panels instead. */
export function SampleTools(props: DraftEditing) {
  const { audio, draft } = props;
  const isTwoPane = useIsTwoPane();
  const [selectedId, setSelectedId] = useState<ToolId>('trim');
  const tools: Tool<ToolId>[] = [
    { id: 'trim', label: 'Trim', icon: 'cut', isApplied: getRangeLength(draft.selection) < audio.sample.frames },
    { id: 'fade', label: 'Fade', icon: 'envelope', isApplied: draft.fadeInFrames + draft.fadeOutFrames > 0 },
    { id: 'reverse', label: 'Reverse', icon: 'reverse', isApplied: draft.isReversed },
    { id: 'normalize', label: 'Normalize', icon: 'normalize', isApplied: draft.isNormalized },
    { id: 'gain', label: 'Gain', icon: 'volume', isApplied: draft.gainDecibels !== 0 },
  ];
  return (
    <>
      <View style={styles.panels}>
        {tools.map(({ id }) => {
          const Panel = PANELS[id];
          return (
            (isTwoPane || id === selectedId) && (
              <Surface key={id} style={[styles.panel, (id === 'reverse' || id === 'normalize') && styles.narrowPanel]}>
                <Panel {...props} />
              </Surface>
            )
          );
        })}
      </View>
      {!isTwoPane && <ToolStrip tools={tools} selectedId={selectedId} onSelect={setSelectedId} />}
    </>
  );
}

const styles = StyleSheet.create({
  panels: { flexDirection: 'row', flexWrap: 'wrap', gap: 12, paddingHorizontal: SCREEN_INSET, paddingBottom: 12 },
  panel: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: '40%',
    minHeight: 140,
    paddingHorizontal: 12,
    paddingVertical: 4,
    justifyContent: 'center',
  },
  narrowPanel: { flexBasis: '22%' },
});
