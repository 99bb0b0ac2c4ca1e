import { Group, Text } from '@mantine/core';
import type { StaffApplication } from '@single-shift/api-client';
import {
  agencyCancellationForm,
  BOOKED_STATUSES,
  CANCELLATION_CAUSES,
  declineForm,
  fullName,
} from '@single-shift/rules';
import { dotted, END_CAUSE_LABELS, formatShiftTime } from '@single-shift/words';
import { cancelBooking, confirmApplication, declineApplication } from '../data/applications.ts';
import { useNow } from '../data/clock.ts';
import { COMMON } from '../i18n/common.ts';
import { useLanguage } from '../i18n/language.ts';
import { ActionButton } from '../ui/action-button.tsx';
import { FormDialog, SMALL } from '../ui/form-dialog.tsx';
import { LongTextField, SelectField } from '../ui/inputs.tsx';
import { ButtonLink } from '../ui/links.tsx';

const TEXT = {
  confirm: { ja: '確定する', en: 'Confirm' },
  confirmed: (name: string) => ({ ja: `${name}さんを確定しました`, en: `${name} is confirmed` }),
  decline: { ja: '見送る', en: 'Decline' },
  optionalReason: {
    ja: '理由（任意。ワーカーに表示されます）',
    en: 'Reason (optional, shown to the worker)',
  },
  cancel: { ja: '確定を取り消す', en: 'Cancel booking' },
};

export function ApplicationActions({
  application: { id, status, worker, posting },
}: {
  application: StaffApplication;
}) {
  const { t, language } = useLanguage();
  const now = useNow();
  const name = fullName(worker);
  const subject = <Text>{dotted(name, posting.title, formatShiftTime(posting, language))}</Text>;
  return (
    <Group gap={6} wrap="nowrap">
      {status === 'applied' && (
        <>
          <FormDialog
            label={t(TEXT.decline)}
            schema={declineForm}
            defaults={{ reason: '' }}
            send={(values) => declineApplication(id, values)}
          >
            {subject}
            <LongTextField name="reason" label={t(TEXT.optionalReason)} />
          </FormDialog>
          <ActionButton run={() => confirmApplication(id)} done={t(TEXT.confirmed(name))}>
            {t(TEXT.confirm)}
          </ActionButton>
        </>
      )}
      {status === 'confirmed' && (
        <FormDialog
          label={t(TEXT.cancel)}
          schema={agencyCancellationForm}
          defaults={{ cause: 'employer', reason: '' }}
          send={(values) => cancelBooking(id, values)}
        >
          {subject}
          <SelectField
            name="cause"
            options={CANCELLATION_CAUSES}
            labelOf={(cause) => t(END_CAUSE_LABELS[cause])}
          />
          <LongTextField name="reason" label={t(COMMON.reasonForWorker)} />
        </FormDialog>
      )}
      {BOOKED_STATUSES.includes(status) && new Date(posting.startsAt) <= now && (
        <ButtonLink {...SMALL} to="/attendance/$id" params={{ id: posting.id }}>
          {t(COMMON.openHours)}
        </ButtonLink>
      )}
    </Group>
  );
}
