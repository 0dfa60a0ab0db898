import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { TOUCH_TARGET } from '@/constants/dimensions';
import { AppText } from '@/src/components/AppText';
import { NameText } from '@/src/components/NameText';
import { DensePillRow, Pill } from '@/src/components/Pill';
import { Surface } from '@/src/components/Surface';
import { TempoFitOffer } from '@/src/components/tempo/TempoFitOffer';
import { UndoRedoButtons } from '@/src/components/UndoRedoButtons';
import { Waveform } from '@/src/components/Waveform';
import { useSamples } from '@/src/hooks/useApplication';
import { useEditor } from '@/src/hooks/useEditor';
import { useLayoutSize } from '@/src/hooks/useLayoutSize';
import { useProjectPath } from '@/src/hooks/useProjectPath';
import { useSampleOverview } from '@/src/hooks/useSampleOverview';
import { useStore } from '@/src/hooks/useStore';
import { getFirstSample, getPadLabel, getPadName, type Pad } from '@/src/model/pad';
import { getSampleSeconds } from '@/src/model/sample';
import { layout } from '@/src/theme/layout';
import { formatSeconds } from '@/src/utils/text';

import { FullLevelPill, PadActionPill, usePadModes } from './modePills';
import { useCardPanel } from './useCardPanel';

const VERTICAL_PADDING = 4;
/** The title row and one row of controls. */
const MIN_CARD_HEIGHT = 2 * (TOUCH_TARGET + VERTICAL_PADDING);
const MIN_WAVEFORM_HEIGHT = 16;

interface SelectedPadCardProps {
  pad: Pad;
  color: string;
  hasFullLevel: boolean;
}

/**
 * The card never takes height from the pads. On a short screen it drops the waveform, and a panel takes the place of
 * the actions other than Edit and the switches that end a mode.
 */
export function SelectedPadCard({ pad, color, hasFullLevel }: SelectedPadCardProps) {
  const { history, engine } = useEditor();
  const samples = useSamples();
  const isLoading = useStore(engine.loading, (state) => state.isLoading);
  const [{ isKeys, padAction }, changeModes] = usePadModes();
  const getProjectPath = useProjectPath();
  const { height, onLayout } = useLayoutSize();
  const sample = getFirstSample(pad, samples);
  const peaks = useSampleOverview(sample);
  const panel = useCardPanel(pad);
  const hasPanelRow = panel !== null && height - MIN_CARD_HEIGHT >= TOUCH_TARGET;
  const isPanelInline = panel !== null && !hasPanelRow;
  const waveformHeight = height - MIN_CARD_HEIGHT - (hasPanelRow ? TOUCH_TARGET : 0);

  const openEditor = () => router.navigate(getProjectPath('pad'));
  const openSlicer = () => router.navigate(getProjectPath(`samples/${sample?.id}/slice?pad=${pad.index}`));
  const toggleKeys = () => changeModes({ isKeys: !isKeys, padAction: padAction === 'mute' ? 'play' : padAction });
  const actionStyle = isPanelInline ? styles.inlineAction : layout.fill;
  const keysPill = (
    <Pill
      isDense
      label="Keys"
      isSelected={isKeys}
      disabled={pad.layers.length === 0}
      onPress={toggleKeys}
      style={actionStyle}
    />
  );
  const mutePill = <PadActionPill action="mute" label="Mute" aria-label="Mute pads" style={actionStyle} />;

  return (
    <Surface onLayout={onLayout} style={styles.card}>
      <View style={[layout.row, styles.header]}>
        <AppText variant="captionStrong">{getPadLabel(pad.index)}</AppText>
        <View style={styles.status}>
          {!(isLoading && sample) && (
            <NameText name={getPadName(pad, samples)} variant="footnote" color="secondaryText" />
          )}
          {sample && (isLoading || !isPanelInline) && (
            <AppText variant="footnote" color="secondaryText" style={styles.duration}>
              {isLoading ? 'Loading sounds…' : `\u00a0· ${formatSeconds(getSampleSeconds(sample))}`}
            </AppText>
          )}
        </View>
        {isPanelInline && <Pill icon="sliders" aria-label="Edit" onPress={openEditor} />}
        {waveformHeight < TOUCH_TARGET && !panel && <TempoFitOffer pad={pad} isCompact />}
        <UndoRedoButtons history={history} />
      </View>
      <View style={styles.body}>
        {sample && waveformHeight >= MIN_WAVEFORM_HEIGHT && (
          <Waveform peaks={peaks} color={color} style={layout.fill} />
        )}
        {waveformHeight >= TOUCH_TARGET && <TempoFitOffer pad={pad} style={styles.fitOffer} />}
        {hasPanelRow && <DensePillRow>{panel}</DensePillRow>}
      </View>
      <DensePillRow>
        {(!isPanelInline || (sample && padAction !== 'mute')) && keysPill}
        {isPanelInline ? (
          panel
        ) : (
          <Pill isDense label="Slice" disabled={!sample} onPress={openSlicer} style={actionStyle} />
        )}
        {(isPanelInline ? padAction === 'mute' : !isKeys) && mutePill}
        {!isPanelInline && hasFullLevel && <FullLevelPill style={actionStyle} />}
        {!isPanelInline && <Pill isDense label="Edit" onPress={openEditor} style={actionStyle} />}
      </DensePillRow>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexBasis: MIN_CARD_HEIGHT,
    maxHeight: 220,
    paddingHorizontal: 12,
    paddingVertical: VERTICAL_PADDING,
  },
  header: { gap: 5 },
  status: { flex: 1, minWidth: 0, flexDirection: 'row', overflow: 'hidden' },
  duration: { flexShrink: 0 },
  body: { flex: 1, justifyContent: 'center' },
  fitOffer: { position: 'absolute', top: 0, right: 0 },
  inlineAction: { flexGrow: 0, flexBasis: 60 },
});
