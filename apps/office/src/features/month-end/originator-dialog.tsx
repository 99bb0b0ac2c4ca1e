import { SimpleGrid, Text } from '@mantine/core';
import { ACCOUNT_TYPES, LINE_ENDS, originatorForm } from '@single-shift/rules';
import { ACCOUNT_TYPE_LABELS } from '@single-shift/words';
import { saveOriginator, useOriginator } from '../../data/month-end.ts';
import { COMMON } from '../../i18n/common.ts';
import { useLanguage } from '../../i18n/language.ts';
import { FormDialog } from '../../ui/form-dialog.tsx';
import { NumberField, SelectField, TextField } from '../../ui/inputs.tsx';

const TEXT = {
  label: { ja: '振込元の口座', en: 'Paying account' },
  note: {
    ja: '銀行との総合振込の契約のとおりに入力してください。',
    en: "As in your bank's contract for bulk transfers.",
  },
};

const LINE_END_LABELS = {
  crlf: { ja: 'CR+LF', en: 'CR+LF' },
  lf: { ja: 'LF', en: 'LF' },
  none: { ja: '改行なし', en: 'None' },
};

export function OriginatorDialog() {
  const { t } = useLanguage();
  const { data } = useOriginator();
  if (!data) return null;
  return (
    <FormDialog
      label={t(TEXT.label)}
      action={t(COMMON.save)}
      button={{ variant: data.originator ? 'default' : 'filled' }}
      schema={originatorForm}
      defaults={data.originator ?? { type: 'ordinary', lineEnd: 'crlf' }}
      send={saveOriginator}
    >
      <Text size="sm">{t(TEXT.note)}</Text>
      <TextField name="clientName" />
      <SimpleGrid cols={2} verticalSpacing="sm">
        <NumberField name="clientCode" />
        <SelectField
          name="lineEnd"
          options={LINE_ENDS}
          labelOf={(end) => t(LINE_END_LABELS[end])}
        />
        <NumberField name="bankCode" />
        <NumberField name="branchCode" />
        <SelectField
          name="type"
          options={ACCOUNT_TYPES}
          labelOf={(type) => t(ACCOUNT_TYPE_LABELS[type])}
        />
        <NumberField name="number" />
      </SimpleGrid>
    </FormDialog>
  );
}
