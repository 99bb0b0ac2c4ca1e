import { View } from 'react-native';
import { radius, useTheme } from './theme';

interface Props {
  label: string;
  value: number;
  max: number;
  /** On the indigo card. */
  onHero?: boolean;
}

export function Meter({ label, value, max, onHero }: Props) {
  const { colors } = useTheme();
  const percent = Math.round(100 * Math.min(1, value / max));
  const bar = { height: 8, borderRadius: radius.pill };
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[bar, { backgroundColor: onHero ? colors.scrim : colors.plain.tint }]}
    >
      <View
        style={[
          bar,
          { width: `${percent}%`, backgroundColor: onHero ? colors.onHero : colors.primary },
        ]}
      />
    </View>
  );
}
