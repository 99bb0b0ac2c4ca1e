import { SquareCheckIcon, SquareIcon } from './icons';
import { Row } from './layout';
import { Tappable } from './tappable';
import { Text } from './text';
import { useTheme } from './theme';

export function CheckRow({
  label,
  checked,
  onChange,
}: {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}) {
  const { colors } = useTheme();
  const Box = checked ? SquareCheckIcon : SquareIcon;
  return (
    <Tappable
      role="checkbox"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={{ justifyContent: 'center' }}
    >
      <Row gap="md">
        <Box color={checked ? colors.primary : colors.outline} size={26} />
        <Text fill>{label}</Text>
      </Row>
    </Tappable>
  );
}
