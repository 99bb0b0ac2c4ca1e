import { SimpleGrid, Text } from '@mantine/core';
import { fields, MINUTES_PER_DAY } from '@single-shift/rules';
import { z } from 'zod';
import { useLanguage } from '../../i18n/language.ts';
import { FormDialog } from '../../ui/form-dialog.tsx';
import { NumberField } from '../../ui/inputs.tsx';
import type { SheetRow } from './use-roster-sheet.ts';

const TEXT = {
  label: { ja: '時刻をまとめて入力', en: 'Set times' },
  note: {
    ja: '選択中の全員に入力します。空欄の項目は変えません。',
    en: 'For everyone selected. A blank field stays as it is.',
  },
};

const timesForm = z.object({
  checkIn: fields.blankable(fields.timeOfDay),
  checkOut: fields.blankable(fields.timeOfDay),
  breakMinutes: fields.blankable(fields.wholeNumber(0, MINUTES_PER_DAY)),
});

export function SetTimesDialog({ rows }: { rows: SheetRow[] }) {
  const { t } = useLanguage();
  async function fill(times: z.output<typeof timesForm>): Promise<void> {
    const given = Object.entries(times).flatMap(([field, value]) =>
      value === null ? [] : [[field, String(value)] as const],
    );
    for (const row of rows) row.type(Object.fromEntries(given));
  }
  return (
    <FormDialog
      label={t(TEXT.label)}
      button={{ variant: 'default', disabled: rows.length === 0 }}
      schema={timesForm}
      defaults={{}}
      send={fill}
    >
      <Text size="sm">{t(TEXT.note)}</Text>
      <SimpleGrid cols={3}>
        {timesForm.keyof().options.map((name) => (
          <NumberField key={name} name={name} />
        ))}
      </SimpleGrid>
    </FormDialog>
  );
}
