import { StyleSheet, View } from 'react-native';

import { TOUCH_TARGET } from '@/constants/dimensions';
import { hasSend, type EffectName } from '@/src/audio/mixer/trackStages';
import { AppText } from '@/src/components/AppText';
import { OptionGroup } from '@/src/components/OptionGroup';
import { Slider } from '@/src/components/Slider';
import { PERCENT_UNIT, SECONDS_UNIT } from '@/src/components/valueUnits';
import type { ProjectEditor } from '@/src/editor/projectEditor';
import { useStore } from '@/src/hooks/useStore';
import { MAX_DELAY_FEEDBACK, MAX_REVERB_SECONDS, MIN_REVERB_SECONDS } from '@/src/model/limits';
import { delaySchema, reverbSchema } from '@/src/model/mixer';
import type { Project } from '@/src/model/project';
import { layout } from '@/src/theme/layout';
import { formatPercent } from '@/src/utils/text';

import { showPanel } from '../project/showPanel';
import {
  DELAY_PRESETS,
  DELAY_TIMES,
  formatDecay,
  formatDelayTime,
  REVERB_PRESETS,
  type EffectPreset,
} from './effectPresets';
import { ResponseGraph } from './ResponseGraph';

interface EditorProps {
  editor: ProjectEditor;
}

interface PresetsProps<Name extends EffectName> extends EditorProps {
  effectName: Name;
  presets: EffectPreset<Project[Name]>[];
  describeSettings(settings: Project[Name]): string;
  onSelect(settings: Project[Name]): void;
  onCustom(): void;
}

function Presets<Name extends EffectName>({ editor, effectName, presets, ...props }: PresetsProps<Name>) {
  const { project, tracks } = useStore(editor.song);
  const settings = project[effectName];
  const selected = presets.find((preset) => JSON.stringify(preset.settings) === JSON.stringify(settings));
  const isUsed = tracks.some((track) => hasSend(track, effectName));
  return (
    <View style={[layout.inset, styles.content]}>
      <ResponseGraph effectName={effectName} project={project} />
      <OptionGroup
        isStretched
        label="Preset"
        options={[...presets.map((value) => ({ value, label: value.name })), { value: undefined, label: 'Custom' }]}
        value={selected}
        onChange={(preset) => (preset ? props.onSelect(preset.settings) : props.onCustom())}
      />
      <AppText variant="footnote" color="secondaryText" isCentered>
        {props.describeSettings(settings)}
        {!isUsed && `\nRaise a track’s ${effectName} slider to hear it.`}
      </AppText>
    </View>
  );
}

function CustomReverb({ editor }: EditorProps) {
  const { project } = useStore(editor.song);
  return (
    <View style={[layout.inset, styles.content]}>
      <ResponseGraph effectName="reverb" project={project} />
      <Slider
        isCompact
        label="Decay"
        value={project.reverb.decaySeconds}
        min={MIN_REVERB_SECONDS}
        max={MAX_REVERB_SECONDS}
        step={0.1}
        unit={SECONDS_UNIT}
        defaultValue={reverbSchema.parse({}).decaySeconds}
        formatValue={formatDecay}
        onChange={(value) => editor.setParameter({ scope: 'reverb', name: 'decaySeconds' }, value)}
        onChangeEnd={editor.endGesture}
      />
    </View>
  );
}

function CustomDelay({ editor }: EditorProps) {
  const { project } = useStore(editor.song);
  const { delay } = project;
  return (
    <View style={[layout.inset, styles.content]}>
      <ResponseGraph effectName="delay" project={project} />
      <OptionGroup
        isStretched
        maxColumnCount={3}
        label="Time"
        options={DELAY_TIMES}
        value={delay.timeTicks}
        onChange={(timeTicks) => editor.commands.setDelay({ ...delay, timeTicks })}
      />
      <Slider
        label="Feedback"
        value={delay.feedback}
        min={0}
        max={MAX_DELAY_FEEDBACK}
        step={0.01}
        unit={PERCENT_UNIT}
        valueWidth={TOUCH_TARGET}
        defaultValue={delaySchema.parse({}).feedback}
        formatValue={formatPercent}
        onChange={(value) => editor.setParameter({ scope: 'delay', name: 'feedback' }, value)}
        onChangeEnd={editor.endGesture}
      />
    </View>
  );
}

export function showReverbDialog(editor: ProjectEditor): void {
  showPanel(
    'Reverb',
    <Presets
      editor={editor}
      effectName="reverb"
      presets={REVERB_PRESETS}
      describeSettings={({ decaySeconds }) => `Dies away in ${formatDecay(decaySeconds)}.`}
      onSelect={editor.commands.setReverb}
      onCustom={() => showPanel('Custom reverb', <CustomReverb editor={editor} />)}
    />,
  );
}

export function showDelayDialog(editor: ProjectEditor): void {
  showPanel(
    'Delay',
    <Presets
      editor={editor}
      effectName="delay"
      presets={DELAY_PRESETS}
      describeSettings={({ timeTicks, feedback }) =>
        `Time ${formatDelayTime(timeTicks)}, feedback ${formatPercent(feedback)}.`
      }
      onSelect={editor.commands.setDelay}
      onCustom={() => showPanel('Custom delay', <CustomDelay editor={editor} />)}
    />,
  );
}

const styles = StyleSheet.create({ content: { gap: 4 } });
