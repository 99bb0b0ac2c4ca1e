import { Group, Text } from '@mantine/core';
import type { StaffApplication } from '@single-shift/api-client';
import {
  agencyCancellationForm,
  BOOKED_STATUSES,
  declineForm,
  documentsForm,
  fullName,
} from '@single-shift/rules';
import { dotted, formatShiftTime } from '@single-shift/words';
import { cancelBooking, confirmApplication, declineApplication } from '../data/applications.ts';
import { useNow } from '../data/clock.ts';
import { COMMON } from '../i18n/common.ts';
import { useLanguage } from '../i18n/language.ts';
import { ActionButton, announce } from '../ui/action-button.tsx';
import { FormDialog, SMALL } from '../ui/form-dialog.tsx';
import { LongTextField } from '../ui/inputs.tsx';
import { ButtonLink } from '../ui/links.tsx';
import { CANCELLATION_DEFAULTS, CancellationFields, Holders } from './cancellation-fields.tsx';
import { ConditionsMenu } from './conditions-menu.tsx';
import { DocumentFields } from './document-fields.tsx';
import { RecordToggles } from './record-toggles.tsx';
import { ThreadDialog } from './thread-dialog.tsx';

const TEXT = {
  confirm: { ja: '確定する', en: 'Confirm' },
  confirmed: (name: string) => ({ ja: `${name}さんを確定しました`, en: `${name} is confirmed` }),
  documents: {
    ja: '確定の前に、原本を確認して記録してください。',
    en: 'See the originals and record them before you confirm.',
  },
  decline: { ja: '見送る', en: 'Decline' },

  cancel: { ja: '確定を取り消す', en: 'Cancel booking' },
};

export function ApplicationActions({ application }: { application: StaffApplication }) {
  const { t, language } = useLanguage();
  const now = useNow();
  const { id, status, worker, posting, documentsNeeded, conditions } = application;
  const name = fullName(worker);
  const subject = <Text>{dotted(name, posting.title, formatShiftTime(posting, language))}</Text>;
  return (
    <Group gap={6}>
      {status === 'applied' && (
        <>
          <FormDialog
            label={t(TEXT.decline)}
            schema={declineForm}
            defaults={{ reason: '' }}
            send={(values) => declineApplication(id, values)}
          >
            {subject}
            <LongTextField name="reason" label={t(COMMON.optionalReason)} />
          </FormDialog>
          {documentsNeeded.length === 0 ? (
            <ActionButton run={() => confirmApplication(id)} done={t(TEXT.confirmed(name))}>
              {t(TEXT.confirm)}
            </ActionButton>
          ) : (
            <FormDialog
              label={t(TEXT.confirm)}
              button={{ size: 'xs' }}
              schema={documentsForm}
              defaults={{}}
              send={(seen) => confirmApplication(id, seen)}
              onDone={() => announce(t(TEXT.confirmed(name)))}
            >
              {subject}
              <Text fw={700}>{t(TEXT.documents)}</Text>
              <DocumentFields documents={documentsNeeded} />
            </FormDialog>
          )}
        </>
      )}
      <RecordToggles application={application} />
      {(status === 'confirmed' || documentsNeeded.length > 0) && (
        <ThreadDialog application={application} />
      )}
      <ConditionsMenu versions={conditions} />
      {status === 'confirmed' && (
        <FormDialog
          label={t(TEXT.cancel)}
          schema={agencyCancellationForm}
          defaults={CANCELLATION_DEFAULTS}
          send={(values) => cancelBooking(id, values)}
        >
          {subject}
          <Holders postingId={posting.id}>
            {(holders) => (
              <CancellationFields
                leaving={holders.filter((holder) => holder.applicationId === id)}
              />
            )}
          </Holders>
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
