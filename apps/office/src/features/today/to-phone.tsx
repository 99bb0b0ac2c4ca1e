import { Text } from '@mantine/core';
import type { StaffApplication } from '@single-shift/api-client';
import { fullName } from '@single-shift/rules';
import { describeTermChange } from '@single-shift/words';
import { recordAcceptance, recordTold, useApplications } from '../../data/applications.ts';
import { useLanguage } from '../../i18n/language.ts';
import { ActionButton } from '../../ui/action-button.tsx';
import { ConfirmDialog } from '../../ui/form-dialog.tsx';
import { TwoLines } from '../../ui/page.tsx';
import { Tag } from '../../ui/tag.tsx';
import { BookingList } from './booking-list.tsx';

const TEXT = {
  title: { ja: '電話で伝える人', en: 'To phone' },
  what: { ja: '伝えること', en: 'What to tell them' },
  cancelled: { ja: 'キャンセルを未読', en: 'Has not seen the cancellation' },
  unseen: { ja: '変更を未読', en: 'Has not seen the change' },
  unanswered: { ja: '変更に未回答', en: 'Has not answered the change' },
  told: { ja: '伝えた', en: 'Told' },
  accepted: { ja: '同意を得た', en: 'They accept' },
  acceptedNote: (name: string) => ({
    ja: `${name}さん本人が、新しい日時・場所に同意したことを記録します。`,
    en: `This records that ${name} agreed to the new time or place.`,
  }),
};

interface Props {
  application: StaffApplication;
}

function News({ application: { status, unseenSequence, changes, endReason } }: Props) {
  const { t, language } = useLanguage();
  const described = changes.map((change) => describeTermChange(change, language));
  const change = unseenSequence === null ? TEXT.unanswered : TEXT.unseen;
  return (
    <TwoLines
      under={
        endReason ??
        described.map(({ name, from, to }) => <div key={name}>{`${name}: ${from} → ${to}`}</div>)
      }
    >
      <Tag tone={status === 'cancelled' ? 'bad' : 'notice'}>
        {t(status === 'cancelled' ? TEXT.cancelled : change)}
      </Tag>
    </TwoLines>
  );
}

function Outcome({ application }: Props) {
  const { t } = useLanguage();
  const { id, unseenSequence, awaitsAcceptance, worker } = application;
  return (
    <>
      {awaitsAcceptance && (
        <ConfirmDialog label={t(TEXT.accepted)} run={() => recordAcceptance(application)}>
          <Text>{t(TEXT.acceptedNote(fullName(worker)))}</Text>
        </ConfirmDialog>
      )}
      {unseenSequence !== null && (
        <ActionButton run={() => recordTold(id, unseenSequence)}>{t(TEXT.told)}</ActionButton>
      )}
    </>
  );
}

/** Someone who has not seen a cancellation will turn up for it. */
export function ToPhone() {
  const { t } = useLanguage();
  return (
    <BookingList
      title={t(TEXT.title)}
      list={useApplications({ toPhone: true })}
      applicationOf={(application) => application}
      detail={{ header: t(TEXT.what), cell: (application) => <News application={application} /> }}
      actions={(application) => <Outcome application={application} />}
    />
  );
}
