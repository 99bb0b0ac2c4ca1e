import { SquareCheckIcon, SquareIcon } from './icons';
import { Column, Row } from './layout';
import { Tappable } from './tappable';
import { Caption, Text } from './text';
import { useTheme } from './theme';

interface Props {
  label: string;
  detail?: string;
  checked: boolean;
  disabled?: boolean;
  onChange: (checked: boolean) => void;
}

export function CheckRow({ label, detail, checked, disabled, onChange }: Props) {
  const { colors } = useTheme();
  const Box = checked ? SquareCheckIcon : SquareIcon;
  return (
    <Tappable
      role="checkbox"
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={{ justifyContent: 'center' }}
    >
      <Row gap="md">
        <Box color={checked ? colors.primary : disabled ? colors.line : colors.outline} size={26} />
        <Column gap="none" fill>
          <Text quiet={disabled}>{label}</Text>
          <Caption text={detail} />
        </Column>
      </Row>
    </Tappable>
  );
}
