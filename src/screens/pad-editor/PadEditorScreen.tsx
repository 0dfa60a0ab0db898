import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { CARD_RADIUS, SCREEN_INSET } from '@/constants/dimensions';
import { Button } from '@/src/components/Button';
import { EmptyState } from '@/src/components/EmptyState';
import { Notice } from '@/src/components/Notice';
import { Screen } from '@/src/components/Screen';
import { ToolStrip, type Tool } from '@/src/components/ToolStrip';
import { useEditor } from '@/src/hooks/useEditor';
import { useIsTwoPane } from '@/src/hooks/useIsTwoPane';
import { useStore } from '@/src/hooks/useStore';
import { getPadLabel, type Pad } from '@/src/model/pad';
import { layout } from '@/src/theme/layout';
import { getUserMessage } from '@/src/utils/errors';

import { ProjectAlerts } from '../project/ProjectAlerts';
import { EnvelopePanel } from './EnvelopePanel';
import { FilterPanel } from './FilterPanel';
import { LayersPanel } from './LayersPanel';
import { LayerWaveform } from './LayerWaveform';
import { LfoPanel } from './LfoPanel';
import { LoopPanel, LoopWaveform } from './LoopPanel';
import { MixPanel } from './MixPanel';
import { PadEditorHeader } from './PadEditorHeader';
import { TriggerRow } from './TriggerRow';
import { useLayerActions } from './useLayerActions';
import { usePadEditing, type ToolId } from './usePadEditing';

const PANELS = {
  layers: LayersPanel,
  mix: MixPanel,
  envelope: EnvelopePanel,
  filter: FilterPanel,
  lfo: LfoPanel,
  loop: LoopPanel,
};
/** These panels have a graph that grows to fill a pane. */
const GRAPH_TOOL_IDS: readonly ToolId[] = ['envelope', 'filter', 'lfo'];

/** Below this window height, the waveform and the trigger pad shrink to leave room for the panel. */
const COMPACT_WINDOW_HEIGHT = 740;

function listTools(pad: Pad): Tool<ToolId>[] {
  return [
    { id: 'layers', label: 'Layers', icon: 'layers', isApplied: pad.layers.length > 1 },
    { id: 'mix', label: 'Mix', icon: 'sliders', isApplied: pad.level !== 1 || pad.pan !== 0 || pad.tune !== 0 },
    { id: 'envelope', label: 'Envelope', icon: 'envelope', isApplied: pad.attackMs > 0 || pad.playMode === 'gate' },
    { id: 'filter', label: 'Filter', icon: 'filter', isApplied: pad.filter.type !== 'off' },
    { id: 'lfo', label: 'LFO', icon: 'lfo', isApplied: pad.lfo.depth > 0 },
    { id: 'loop', label: 'Loop', icon: 'loop', isApplied: pad.loopMode !== 'off' },
  ];
}

export function PadEditorScreen() {
  const editing = usePadEditing();
  const { pad, color, toolId } = editing;
  const { addLayer } = useLayerActions(editing);
  const { engine } = useEditor();
  const loadingError = useStore(engine.loading, (state) => state.error);
  const isTwoPane = useIsTwoPane();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const Panel = PANELS[toolId];
  const label = getPadLabel(pad.index);
  const isLoopTool = toolId === 'loop';

  function renderPanes() {
    const isSideBySide = isTwoPane && GRAPH_TOOL_IDS.includes(toolId);
    const isWaveformFlexible = isLoopTool || (isTwoPane && !isSideBySide);
    const stackedStyle = isWaveformFlexible ? styles.flexibleWaveform : { height: isCompact ? 56 : 150 };
    return (
      <View style={isSideBySide ? layout.panes : layout.fill}>
        <View style={isSideBySide ? styles.waveformCard : stackedStyle}>
          {isLoopTool ? <LoopWaveform {...editing} /> : <LayerWaveform {...editing} />}
        </View>
        <ScrollView
          key={toolId}
          style={isWaveformFlexible ? styles.fittedPanel : layout.fill}
          contentContainerStyle={[layout.column, styles.panel]}
        >
          {loadingError !== null && (
            <Notice
              tone="warning"
              message={getUserMessage(loadingError)}
              action={{ label: 'Try again', onPress: engine.updateSounds }}
            />
          )}
          <Panel {...editing} />
        </ScrollView>
      </View>
    );
  }

  return (
    <Screen>
      <PadEditorHeader {...editing} />
      {pad.layers.length > 0 ? (
        renderPanes()
      ) : (
        <EmptyState
          icon="waveform"
          title={`${label} is empty`}
          message="Add a sound to shape it here, or paste a copied pad from the menu."
        >
          <Button icon="add" label="Add a sound" onPress={addLayer} />
        </EmptyState>
      )}
      <TriggerRow pad={pad} color={color} height={isCompact ? 52 : 72} />
      <ProjectAlerts />
      <ToolStrip tools={listTools(pad)} selectedId={toolId} onSelect={(id) => editing.changeView({ toolId: id })} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  waveformCard: {
    flex: 1,
    marginLeft: SCREEN_INSET,
    marginTop: 10,
    marginBottom: 4,
    borderRadius: CARD_RADIUS,
    overflow: 'hidden',
  },
  flexibleWaveform: { flex: 1, minHeight: 140 },
  fittedPanel: { flexGrow: 0, minHeight: 142 },
  panel: { flexGrow: 1, gap: 0, paddingTop: 10, paddingBottom: 4 },
});
