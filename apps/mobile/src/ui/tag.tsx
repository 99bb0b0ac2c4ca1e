import { View } from 'react-native';
import { Text } from './text';
import { radius, space, type Tone, useTheme } from './theme';

export function Tag({ label, tone }: { label: string; tone: Tone }) {
  const { text, tint } = useTheme().colors[tone];
  return (
    <View
      style={{
        backgroundColor: tint,
        borderRadius: radius.tag,
        paddingHorizontal: space.sm,
        paddingVertical: 2,
        maxWidth: '100%',
      }}
    >
      <Text size="small" bold color={text}>
        {label}
      </Text>
    </View>
  );
}
