import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Tappable } from './tappable';
import { radius, space, useTheme } from './theme';

interface Props {
  children: ReactNode;
  /** The one indigo card of a screen. */
  hero?: boolean;
  onPress?: () => void;
}

export function Card({ children, hero, onPress }: Props) {
  const { colors } = useTheme();
  const style = {
    gap: space.sm,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: hero ? colors.hero : colors.card,
  };
  return onPress ? (
    <Tappable role="link" onPress={onPress} style={style}>
      {children}
    </Tappable>
  ) : (
    <View style={style}>{children}</View>
  );
}
