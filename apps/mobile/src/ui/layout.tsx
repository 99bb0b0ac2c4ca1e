import { StyleSheet, View, type ViewProps } from 'react-native';
import { space, useTheme } from './theme';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the room that its parent has left. */
  fill?: boolean;
}

export const Column = ({ gap = 'md', fill, style, ...rest }: Props) => (
  <View {...rest} style={[GAPS[gap], fill && styles.fill, style]} />
);

export const Row = ({
  gap = 'sm',
  wrap,
  spread,
  style,
  ...rest
}: Props & { wrap?: boolean; spread?: boolean }) => (
  <Column
    {...rest}
    gap={gap}
    style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]}
  />
);

export function Divider() {
  const { colors } = useTheme();
  return <View style={{ height: 1, backgroundColor: colors.line }} />;
}

const GAPS = StyleSheet.create({
  none: {},
  xs: { gap: space.xs },
  sm: { gap: space.sm },
  md: { gap: space.md },
  lg: { gap: space.lg },
  xl: { gap: space.xl },
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
