import { View, type ViewProps } from 'react-native';
import { space, useTheme } from './theme';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the room that its parent has left. */
  fill?: boolean;
}

export const Column = ({ gap = 'md', fill, style, ...rest }: Props) => (
  <View {...rest} style={[gap !== 'none' && { gap: space[gap] }, fill && { flex: 1 }, style]} />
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
    style={[
      { flexDirection: 'row', alignItems: 'center' },
      wrap && { flexWrap: 'wrap' },
      spread && { justifyContent: 'space-between' },
      style,
    ]}
  />
);

export function Divider() {
  const { colors } = useTheme();
  return <View style={{ height: 1, backgroundColor: colors.line }} />;
}
