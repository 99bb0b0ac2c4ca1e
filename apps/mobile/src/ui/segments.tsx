import { StyleSheet } from 'react-native';
import { Row } from './layout';
import { Tappable } from './tappable';
import { Text } from './text';
import { radius, space, useTheme } from './theme';

interface Props<Value> {
  options: readonly Value[];
  labelOf: (option: Value) => string;
  value: Value;
  onChange: (value: Value) => void;
}

/** Switches between the sections of one screen. */
export function Segments<Value extends string>({
  options,
  labelOf,
  value,
  onChange,
}: Props<Value>) {
  const { colors } = useTheme();
  return (
    <Row gap="none" wrap role="tablist" style={[styles.track, { backgroundColor: colors.card }]}>
      {options.map((option) => {
        const isSelected = option === value;
        return (
          <Tappable
            key={option}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option)}
            style={[styles.segment, isSelected && { backgroundColor: colors.primary }]}
          >
            <Text size="small" bold center color={isSelected ? colors.onPrimary : colors.text}>
              {labelOf(option)}
            </Text>
          </Tappable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.control },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
  },
});
