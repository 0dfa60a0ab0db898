import { TextInput, View, type TextInputProps } from 'react-native';

import { PILL_RADIUS, TOUCH_TARGET } from '@/constants/dimensions';
import { MAX_FONT_SCALE, TYPOGRAPHY } from '@/constants/typography';
import { createStylesHook, useColors } from '@/src/theme/useColors';

import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';

interface TextFieldProps extends TextInputProps {
  label: string;
  icon?: IconName;
  value: string;
  onChangeText(text: string): void;
}

export function TextField({ label, icon, ...props }: TextFieldProps) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.field}>
      {icon && <Icon name={icon} size={18} color="secondaryText" />}
      <TextInput
        aria-label={label}
        autoCorrect={false}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.secondaryText}
        selectionColor={colors.accent}
        {...props}
        style={styles.input}
      />
      {props.value !== '' && (
        <IconButton
          icon="close"
          label="Clear text"
          variant="plain"
          color="secondaryText"
          size={16}
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

export function SearchField(props: Omit<TextFieldProps, 'icon'>) {
  return (
    <TextField
      icon="search"
      role="searchbox"
      placeholder={props.label}
      autoCapitalize="none"
      enterKeyHint="search"
      {...props}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  field: {
    minHeight: TOUCH_TARGET,
    paddingLeft: 12,
    borderRadius: PILL_RADIUS,
    backgroundColor: colors.controlFill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  input: {
    ...TYPOGRAPHY.body,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
