import { View } from 'react-native';

import { CARD_RADIUS } from '@/constants/dimensions';
import { AppText } from '@/src/components/AppText';
import { Icon, type IconName } from '@/src/components/Icon';
import { Touchable } from '@/src/components/Touchable';
import type { ExportPreferences } from '@/src/model/exportJob';
import { createStylesHook } from '@/src/theme/useColors';

import type { ExportSetup } from './useExportSetup';

interface Preset {
  title: string;
  description: string;
  icon: IconName;
  preferences: Pick<ExportPreferences, 'mode' | 'format' | 'tailMode'> & Partial<ExportPreferences>;
  selectsWholeSong?: boolean;
}

const PRESETS: Preset[] = [
  {
    title: 'Song',
    description: 'MP3 to share',
    icon: 'note',
    preferences: { mode: 'mix', format: 'mp3', bitrate: 320, tailMode: 'auto' },
    selectsWholeSong: true,
  },
  {
    title: 'Stems',
    description: 'WAV for a DAW',
    icon: 'layers',
    preferences: { mode: 'stems', format: 'wav', bitDepth: 24, tailMode: 'auto', includeMix: true },
  },
  {
    title: 'Loop',
    description: 'Seamless WAV',
    icon: 'loop',
    preferences: { mode: 'mix', format: 'wav', bitDepth: 24, tailMode: 'wrap' },
  },
];

export function ExportPresets({ setup: { options, updatePreferences, setRange } }: { setup: ExportSetup }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Preset" style={styles.presets}>
      {PRESETS.map(({ title, description, icon, preferences, selectsWholeSong }) => {
        const isSelected =
          options.mode === preferences.mode &&
          options.format === preferences.format &&
          options.tailMode === preferences.tailMode;
        return (
          <Touchable
            key={title}
            role="radio"
            aria-label={`${title}: ${description}`}
            aria-checked={isSelected}
            style={[styles.preset, isSelected && styles.selectedPreset]}
            onPress={() => {
              updatePreferences({ ...preferences, preventClipping: true });
              if (selectsWholeSong) setRange(null);
            }}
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
