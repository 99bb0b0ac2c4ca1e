import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { useTheme } from './theme';

const SIZES = StyleSheet.create({
  small: { fontSize: 13, lineHeight: 19 },
  body: { fontSize: 15, lineHeight: 23 },
  large: { fontSize: 17, lineHeight: 25 },
  title: { fontSize: 22, lineHeight: 30, fontWeight: '700' },
  display: { fontSize: 36, lineHeight: 44, fontWeight: '700' },
});

interface Props extends TextProps {
  size?: keyof typeof SIZES;
  bold?: boolean;
  quiet?: boolean;
  center?: boolean;
  /** Takes the width that its row has left. */
  fill?: boolean;
  color?: string;
}

export function Text({ size = 'body', bold, quiet, center, fill, color, style, ...rest }: Props) {
  const { colors } = useTheme();
  return (
    <NativeText
      {...rest}
      style={[
        SIZES[size],
        styles.text,
        bold && styles.bold,
        center && styles.center,
        fill && styles.fill,
        { color: color ?? (quiet ? colors.quiet : colors.text) },
        style,
      ]}
    />
  );
}

export const Heading = (props: Props) => <Text role="heading" size="large" bold {...props} />;

/** A quiet line under another. It draws nothing when there is nothing to say. */
export const Caption = ({ text }: { text: string | undefined }) =>
  text ? (
    <Text size="small" quiet>
      {text}
    </Text>
  ) : null;

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  bold: { fontWeight: '700' },
  center: { textAlign: 'center' },
  fill: { flex: 1 },
});
