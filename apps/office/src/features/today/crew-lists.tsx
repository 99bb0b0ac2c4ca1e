import { fieldName, formatInstant } from '@single-shift/words';
import { ThreadDialog } from '../../components/thread-dialog.tsx';
import { useApplications } from '../../data/applications.ts';
import { recordComing } from '../../data/crew.ts';
import { markThreadRead, useUnreadMessages } from '../../data/messages.ts';
import { useLanguage } from '../../i18n/language.ts';
import { ActionButton } from '../../ui/action-button.tsx';
import { TwoLines } from '../../ui/page.tsx';
import { BookingList } from './booking-list.tsx';

const TEXT = {
  unanswered: { ja: '前日確認に未回答', en: 'Has not reconfirmed' },
  coming: { ja: '来ると確認した', en: 'Is coming' },
  messages: { ja: '未読のメッセージ', en: 'Unread messages' },
  read: { ja: '既読にする', en: 'Mark read' },
};

export function Unanswered() {
  const { t } = useLanguage();
  return (
    <BookingList
      title={t(TEXT.unanswered)}
      list={useApplications({ unanswered: true })}
      applicationOf={(application) => application}
      actions={({ id }) => (
        <ActionButton run={() => recordComing(id)}>{t(TEXT.coming)}</ActionButton>
      )}
    />
  );
}

export function UnreadMessages() {
  const { t, language } = useLanguage();
  return (
    <BookingList
      title={t(TEXT.messages)}
      list={useUnreadMessages()}
      applicationOf={({ application }) => application}
      detail={{
        header: fieldName('message', language),
        cell: ({ body, createdAt }) => (
          <TwoLines under={formatInstant(createdAt, language)}>{body}</TwoLines>
        ),
      }}
      actions={({ id, application }) => (
        <>
          <ActionButton variant="default" run={() => markThreadRead(application.id, id)}>
            {t(TEXT.read)}
          </ActionButton>
          <ThreadDialog application={application} unreadId={id} />
        </>
      )}
    />
  );
}
