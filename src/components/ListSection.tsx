import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_INSET } from '@/constants/dimensions';
import { createStylesHook } from '@/src/theme/useColors';

import { AppText } from './AppText';
import { Surface } from './Surface';

interface ListSectionProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

export function SectionLabel({ children }: { children: string }) {
  return (
    <AppText variant="footnote" color="secondaryText" style={useStyles().label}>
      {children}
    </AppText>
  );
}

export function Separator() {
  return <View style={useStyles().separator} />;
}

/** A card of rows with hairlines between them. */
export function ListSection({ title, footer, children }: ListSectionProps) {
  return (
    <View style={useStyles().section}>
      {title !== undefined && <SectionLabel>{title}</SectionLabel>}
      <Surface>
        {Children.toArray(children).map((child, index) => (
          <View key={isValidElement(child) ? child.key : index}>
            {index > 0 && <Separator />}
            {child}
          </View>
        ))}
      </Surface>
      {footer !== undefined && <SectionLabel>{footer}</SectionLabel>}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  section: { gap: 6 },
  label: { paddingHorizontal: SCREEN_INSET },
  separator: { height: StyleSheet.hairlineWidth, marginLeft: SCREEN_INSET, backgroundColor: colors.separator },
}));
