import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { Icon } from './icons';
import { Tappable } from './tappable';
import { Text } from './text';
import { radius, space, useTheme } from './theme';

interface Props {
  /** A chip with an icon alone needs an `accessibleName`. */
  label?: string;
  onPress: () => void;
  icon?: Icon;
  selected?: boolean;
  role?: 'button' | 'checkbox' | 'radio';
  accessibleName?: string;
}

export function Chip({
  label,
  onPress,
  icon: Glyph,
  selected = false,
  role = 'button',
  accessibleName,
}: Props) {
  const { colors } = useTheme();
  const ink = selected ? colors.onPrimary : colors.text;
  return (
    <Tappable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      aria-label={accessibleName}
      onPress={onPress}
      style={[
        styles.chip,
        {
          backgroundColor: selected ? colors.primary : colors.card,
          borderColor: selected ? colors.primary : colors.line,
        },
      ]}
    >
      {Glyph && <Glyph color={ink} size={16} />}
      {label ? (
        <Text bold={selected} color={ink}>
          {label}
        </Text>
      ) : null}
    </Tappable>
  );
}

interface StripProps {
  label: string;
  children: ReactNode;
  onScroll?: () => void;
}

/** A row that scrolls sideways to the very edges of the screen. */
export const Strip = ({ label, children, onScroll }: StripProps) => (
  <ScrollView
    role="group"
    aria-label={label}
    horizontal
    onScroll={onScroll}
    scrollEventThrottle={100}
    showsHorizontalScrollIndicator={false}
    style={styles.strip}
    contentContainerStyle={styles.stripContent}
  >
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.md + 2,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  stripContent: { gap: space.sm, paddingHorizontal: space.lg },
});
