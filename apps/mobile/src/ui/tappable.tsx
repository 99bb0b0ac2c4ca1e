import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TARGET } from './theme';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of all that can be tapped: big enough for a thumb, and visibly pressed. */
export const Tappable = ({ style, ...rest }: TappableProps) => (
  <Pressable
    role="button"
    {...rest}
    style={({ pressed }) => [
      { minHeight: TARGET, minWidth: TARGET },
      style,
      pressed && { opacity: 0.65 },
    ]}
  />
);
