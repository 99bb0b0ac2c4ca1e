import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { TARGET } from './theme';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of all that can be tapped: big enough for a thumb, and visibly pressed. */
export const Tappable = ({ style, ...rest }: TappableProps) => (
  <Pressable
    role="button"
    {...rest}
    style={({ pressed }) => [styles.target, style, pressed && { opacity: 0.65 }]}
  />
);

const styles = StyleSheet.create({ target: { minHeight: TARGET, minWidth: TARGET } });
