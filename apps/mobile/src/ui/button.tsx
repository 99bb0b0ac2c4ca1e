import { ActivityIndicator, StyleSheet } from 'react-native';
import type { Icon } from './icons';
import { Tappable } from './tappable';
import { Text } from './text';
import { type Colors, radius, space, useTheme } from './theme';

const looks = (colors: Colors) => ({
  primary: { ground: colors.primary, ink: colors.onPrimary },
  secondary: { ground: colors.info.tint, ink: colors.info.text },
  danger: { ground: colors.bad.tint, ink: colors.bad.text },
  pay: { ground: colors.pay, ink: colors.onPay },
  link: { ground: 'transparent', ink: colors.primary },
});

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  kind?: keyof ReturnType<typeof looks>;
  icon?: Icon;
  disabled?: boolean;
  busy?: boolean;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon: Glyph,
  disabled,
  busy,
}: ButtonProps) {
  const { colors } = useTheme();
  const { ground, ink } = disabled
    ? { ground: colors.plain.tint, ink: colors.plain.text }
    : looks(colors)[kind];
  return (
    <Tappable
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, kind !== 'link' && styles.filled, { backgroundColor: ground }]}
    >
      {busy ? (
        <ActivityIndicator color={ink} aria-hidden />
      ) : (
        Glyph && <Glyph color={ink} size={18} />
      )}
      <Text size={kind === 'link' ? 'body' : 'large'} bold center color={ink}>
        {label}
      </Text>
    </Tappable>
  );
}

export function IconButton({
  label,
  icon: Glyph,
  disabled,
  onPress,
}: {
  label: string;
  icon: Icon;
  disabled?: boolean;
  onPress: () => void;
}) {
  const { colors } = useTheme();
  return (
    <Tappable aria-label={label} disabled={disabled} onPress={onPress} style={styles.button}>
      <Glyph color={disabled ? colors.outline : colors.text} size={24} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    borderRadius: radius.control,
  },
  filled: { minHeight: 52, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
