import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { radius, space, type Tone, useTheme } from './theme';

export const Tag = memo(function Tag({ label, tone }: { label: string; tone: Tone }) {
  const { text, tint } = useTheme().colors[tone];
  return (
    <View style={[styles.tag, { backgroundColor: tint }]}>
      <Text size="small" bold color={text}>
        {label}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  tag: {
    borderRadius: radius.tag,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    maxWidth: '100%',
  },
});
