import { Text } from '@mantine/core';
import type { Worker } from '@single-shift/api-client';
import { suspensionForm, suspensionRefusal } from '@single-shift/rules';
import { describeRefusal } from '@single-shift/words';
import { useNow } from '../../data/clock.ts';
import { liftSuspension, suspendWorker } from '../../data/crew.ts';
import { COMMON } from '../../i18n/common.ts';
import { useLanguage } from '../../i18n/language.ts';
import { ActionButton } from '../../ui/action-button.tsx';
import { FormDialog, PLAIN } from '../../ui/form-dialog.tsx';
import { LongTextField, TextField } from '../../ui/inputs.tsx';
import { Callout } from '../../ui/tag.tsx';

const TEXT = {
  suspend: { ja: '応募を停止', en: 'Suspend applying' },
  note: {
    ja: '確定済みのシフトと、給与の受け取りには影響しません。',
    en: 'Their bookings stand, and their pay stays available.',
  },
  lift: { ja: '停止を解除', en: 'Lift suspension' },
};

export function SuspensionButton({ worker }: { worker: Worker }) {
  const { t } = useLanguage();
  if (suspensionRefusal(worker, useNow())) {
    return (
      <ActionButton size="sm" variant="default" run={() => liftSuspension(worker.id)}>
        {t(TEXT.lift)}
      </ActionButton>
    );
  }
  return (
    <FormDialog
      label={t(TEXT.suspend)}
      button={PLAIN}
      schema={suspensionForm}
      defaults={{}}
      send={(values) => suspendWorker(worker.id, values)}
    >
      <Text>{t(TEXT.note)}</Text>
      <TextField name="lastDay" type="date" />
      <LongTextField name="reason" label={t(COMMON.reasonForWorker)} />
    </FormDialog>
  );
}

export function SuspensionNote({ worker }: { worker: Worker }) {
  const { language } = useLanguage();
  const suspension = suspensionRefusal(worker, useNow());
  return suspension && <Callout tone="notice">{describeRefusal(suspension, language)}</Callout>;
}
