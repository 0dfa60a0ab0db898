import { StyleSheet, View, type StyleProp, type TextStyle, type ViewStyle } from 'react-native';

import { layout } from '@/src/theme/layout';

import { AppText, type AppTextProps } from './AppText';
import { splitNameEnding, splitNameLines } from './splitName';

interface NameTextProps extends Pick<AppTextProps, 'variant' | 'color' | 'isCentered' | 'allowFontScaling'> {
  name: string;
  /** With 2, a name that does not fit on one line wraps between two words. */
  lineCount?: 1 | 2;
  style?: StyleProp<ViewStyle>;
  textStyle?: StyleProp<TextStyle>;
}

/** A name that is shortened in its middle when it does not fit, so that its number stays visible. It never breaks a word. */
export function NameText({ name, lineCount = 1, isCentered, style, textStyle, ...textProps }: NameTextProps) {
  const lines = lineCount === 2 ? splitNameLines(name) : [name];
  return (
    <View style={[styles.lines, isCentered && styles.centered, style]}>
      {lines.map((line, index) => {
        const [beginning, ending] = index === lines.length - 1 ? splitNameEnding(line) : [line, ''];
        return (
          <View key={index} style={styles.line}>
            <AppText {...textProps} numberOfLines={1} style={[layout.shrink, textStyle]}>
              {keepOuterSpaces(beginning)}
            </AppText>
            {ending !== '' && (
              <AppText {...textProps} style={[styles.ending, textStyle]}>
                {keepOuterSpaces(ending)}
              </AppText>
            )}
          </View>
        );
      })}
    </View>
  );
}

/** Text layout drops an ordinary space at either end of a text. */
const keepOuterSpaces = (text: string) => text.replace(/^ | $/g, '\u00a0');

const styles = StyleSheet.create({
  lines: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, maxWidth: '100%', overflow: 'hidden' },
  centered: { justifyContent: 'center' },
  line: { flexDirection: 'row', maxWidth: '100%' },
  ending: { flexShrink: 0 },
});
