import { Platform, Pressable, Switch } from 'react-native';
import { Row } from './layout';
import { Caption, Text } from './text';
import { TARGET, useTheme } from './theme';

interface Props {
  label: string;
  detail?: string;
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ label, detail, value, disabled, onChange }: Props) {
  const { colors } = useTheme();
  return (
    <Row gap="md">
      {/* The words work the switch too, which alone is smaller than a thumb. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={{ flex: 1, minHeight: TARGET, justifyContent: 'center' }}
      >
        <Text>{label}</Text>
        <Caption text={detail} />
      </Pressable>
      <Switch
        aria-label={label}
        value={value}
        disabled={disabled}
        onValueChange={onChange}
        trackColor={{ false: colors.outline, true: colors.primary }}
        {...Platform.select({
          web: { activeThumbColor: colors.quietOnHero, style: { height: 28 } },
        })}
      />
    </Row>
  );
}
