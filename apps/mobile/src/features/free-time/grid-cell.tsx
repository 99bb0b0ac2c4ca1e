import { StyleSheet } from 'react-native';
import { CheckIcon } from '../../ui/icons';
import { Tappable } from '../../ui/tappable';
import { Text } from '../../ui/text';
import { radius, useTheme } from '../../ui/theme';

interface Props {
  /** What a screen reader says. */
  name: string;
  label?: string;
  mark: boolean | 'mixed';
  onChange: (isMarked: boolean) => void;
}

export function GridCell({ name, label, mark, onChange }: Props) {
  const { colors } = useTheme();
  const ink = mark === true ? colors.onPrimary : colors.text;
  const ground = mark === true ? colors.primary : mark ? colors.info.tint : colors.card;
  return (
    <Tappable
      role="checkbox"
      aria-label={name}
      aria-checked={mark}
      onPress={() => onChange(mark !== true)}
      style={[
        styles.cell,
        { backgroundColor: ground, borderColor: mark ? colors.primary : colors.outline },
      ]}
    >
      {label ? (
        <Text size="small" bold center color={ink}>
          {label}
        </Text>
      ) : (
        mark === true && <CheckIcon color={ink} size={20} />
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.tag,
  },
});
