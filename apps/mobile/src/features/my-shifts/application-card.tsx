import type { Application } from '@single-shift/api-client';
import {
  dotted,
  END_CAUSE_LABELS,
  formatInstant,
  formatYen,
  PAYSLIP_LABELS,
} from '@single-shift/words';
import { router } from 'expo-router';
import { ApplicationTags } from '../../components/application-tags';
import { MessagesLink } from '../../components/booking-links';
import { Changes } from '../../components/changes';
import { DocumentsNote } from '../../components/documents-note';
import { LeaveShift } from '../../components/leave-shift';
import { Reconfirm } from '../../components/reconfirm';
import { SentNotice } from '../../components/sent-notice';
import { ShiftSummary } from '../../components/shift-summary';
import { useNow } from '../../data/clock';
import { useLanguage } from '../../i18n/language';
import { Card } from '../../ui/card';
import { Tappable } from '../../ui/tappable';
import { Caption } from '../../ui/text';
import { space } from '../../ui/theme';

const TEXT = {
  answerBy: (time: string) => ({
    ja: `${time}までに結果をお知らせします`,
    en: `An answer comes by ${time}`,
  }),
  awaitingHours: {
    ja: '勤務時間の承認を待っています',
    en: 'Waiting for your hours to be approved',
  },
};

function destinationOf({ id, status, postingId, compensationYen }: Application) {
  if (status === 'confirmed') return `/day/${id}` as const;
  return status === 'completed' || compensationYen
    ? (`/earnings/${id}` as const)
    : (`/postings/${postingId}` as const);
}

export function ApplicationCard({ application }: { application: Application }) {
  const { t, language } = useLanguage();
  const now = useNow();
  const { status, posting, endCause, endReason, compensationYen } = application;
  const note = dotted(
    status === 'applied' && t(TEXT.answerBy(formatInstant(application.expiresAt, language))),
    status === 'confirmed' && new Date(posting.endsAt) <= now && t(TEXT.awaitingHours),
    endCause && endCause !== 'worker' && t(END_CAUSE_LABELS[endCause]),
    endReason,
    compensationYen !== null &&
      `${t(PAYSLIP_LABELS.compensationYen)} ${formatYen(compensationYen)}`,
  );
  return (
    <Card>
      <Tappable
        role="link"
        onPress={() => router.push(destinationOf(application))}
        style={{ gap: space.sm }}
      >
        <ApplicationTags application={application} />
        <ShiftSummary
          posting={posting}
          yen={application.approvedYen ?? compensationYen ?? undefined}
        />
        <Caption text={note} />
      </Tappable>
      <SentNotice application={application} />
      <Reconfirm key={`reconfirm ${application.id}`} application={application} />
      {(application.unreadMessages > 0 || application.documentsNeeded.length > 0) && (
        <MessagesLink applicationId={application.id} unread={application.unreadMessages} />
      )}
      <DocumentsNote application={application} />
      <Changes key={`changes ${application.id}`} application={application} />
      <LeaveShift key={application.id} application={application} />
    </Card>
  );
}
