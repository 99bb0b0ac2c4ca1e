import { Checkbox, Group, Input, TextInput } from '@mantine/core';
import { dotted, fieldName, formatDuration, formatHours } from '@single-shift/words';
import { useLanguage } from '../../i18n/language.ts';
import { typedHoursOf } from './typed-hours.ts';
import type { SheetRow } from './use-roster-sheet.ts';

const FIELDS = [
  ['checkIn', 64],
  ['checkOut', 64],
  ['breakMinutes', 52],
] as const;

export function HoursCell({ row, isEditable }: { row: SheetRow; isEditable: boolean }) {
  const { language } = useLanguage();
  if (row.line.application.status === 'no_show') return '—';
  if (!row.isOpen || !isEditable) {
    const { checkIn: startTime, checkOut: endTime, breakMinutes } = typedHoursOf(row.line);
    return dotted(
      formatHours({ startTime, endTime }, language),
      formatDuration(Number(breakMinutes), language),
    );
  }
  return (
    <div>
      <Group gap={4} wrap="nowrap">
        {FIELDS.map(([field, width]) => (
          <TextInput
            key={field}
            size="xs"
            w={width}
            inputMode="numeric"
            aria-label={fieldName(field, language)}
            value={row.typed[field]}
            onChange={({ target }) => row.type({ [field]: target.value })}
          />
        ))}
      </Group>
      {row.approval && row.approval.checkOut < new Date(row.line.application.posting.endsAt) && (
        <Checkbox
          size="xs"
          mt={6}
          label={fieldName('sentHomeEarly', language)}
          checked={row.typed.sentHomeEarly}
          onChange={({ target }) => row.type({ sentHomeEarly: target.checked })}
        />
      )}
      {row.problem && (
        <Input.Error role="alert" mt={4} maw={240}>
          {row.problem}
        </Input.Error>
      )}
    </div>
  );
}
