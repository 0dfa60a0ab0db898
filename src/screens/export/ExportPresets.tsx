import { View } from 'react-native';

import { CARD_RADIUS } from '@/constants/dimensions';
import { AppText, CompactTextScope } from '@/src/components/AppText';
import { Icon, type IconName } from '@/src/components/Icon';
import { Touchable } from '@/src/components/Touchable';
import { EXPORT_PRESETS, matchesPreset, type ExportPresetName } from '@/src/model/exportJob';
import { createStylesHook } from '@/src/theme/useColors';

import type { ExportSetup } from './useExportSetup';

const PRESETS: { name: ExportPresetName; title: string; description: string; icon: IconName }[] = [
  { name: 'song', title: 'Song', description: 'MP3 to share', icon: 'note' },
  { name: 'stems', title: 'Stems', description: 'WAV for a DAW', icon: 'layers' },
  { name: 'loop', title: 'Loop', description: 'Seamless WAV', icon: 'loop' },
];

export function ExportPresets({ setup: { options, updatePreferences } }: { setup: ExportSetup }) {
  const styles = useStyles();
  // Song and Stems cover the whole song; Loop keeps the chosen range.
  const ranges = { song: {}, stems: { splitBySection: options.splitBySection }, loop: undefined };
  return (
    <CompactTextScope>
      <View role="radiogroup" aria-label="Preset" style={styles.presets}>
        {PRESETS.map(({ name, title, description, icon }) => {
          const isSelected = matchesPreset(options, name);
          return (
            <Touchable
              key={title}
              role="radio"
              aria-label={`${title}: ${description}`}
              aria-checked={isSelected}
              style={[styles.preset, isSelected && styles.selectedPreset]}
              onPress={() => updatePreferences({ ...EXPORT_PRESETS[name], preventClipping: true }, ranges[name])}
            >
              <Icon name={icon} color="accent" />
              <AppText variant="captionStrong">{title}</AppText>
              <AppText variant="tool" color="secondaryText">
                {description}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </CompactTextScope>
  );
}

const useStyles = createStylesHook((colors) => ({
  presets: { flexDirection: 'row', gap: 8 },
  preset: {
    flex: 1,
    padding: 8,
    gap: 1,
    alignItems: 'flex-start',
    borderRadius: CARD_RADIUS,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  selectedPreset: { borderColor: colors.accentFill },
}));
