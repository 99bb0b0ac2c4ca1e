import { Text } from '@mantine/core';
import type { StaffPosting } from '@single-shift/api-client';
import { copyForm, dayOf } from '@single-shift/rules';
import { describeBatch } from '../../components/describe-batch.ts';
import { copyPosting } from '../../data/bulk-posting.ts';
import { useNow } from '../../data/clock.ts';
import { useLanguage } from '../../i18n/language.ts';
import { announce } from '../../ui/action-button.tsx';
import { DaysField } from '../../ui/days-field.tsx';
import { FormDialog } from '../../ui/form-dialog.tsx';
import { CheckField } from '../../ui/inputs.tsx';

const TEXT = {
  label: { ja: 'ほかの日にコピー', en: 'Copy to other dates' },
  action: { ja: 'コピーする', en: 'Copy' },
  note: {
    ja: '内容と募集人数をコピーし、応募締切は日付に合わせてずらします。応募者はコピーしません。',
    en: 'The details and slots are copied, and the deadline moves with the date. Applicants are not copied.',
  },
};

export function CopyDialog({
  posting,
  wholeEvent = false,
}: {
  posting: StaffPosting;
  wholeEvent?: boolean;
}) {
  const { t } = useLanguage();
  const today = dayOf(useNow());
  return (
    <FormDialog
      label={t(TEXT.label)}
      action={t(TEXT.action)}
      schema={copyForm}
      defaults={{ dates: [], wholeEvent, draft: posting.status === 'draft' }}
      send={async (order, key) =>
        announce(t(describeBatch((await copyPosting(posting.id, order, key)).items)))
      }
    >
      <Text size="sm">{t(TEXT.note)}</Text>
      <DaysField
        name="dates"
        earliest={today}
        opensAt={posting.date > today ? posting.date : today}
      />
      <CheckField name="draft" />
    </FormDialog>
  );
}
