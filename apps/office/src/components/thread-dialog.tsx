import { Box } from '@mantine/core';
import type { Message, StaffApplication } from '@single-shift/api-client';
import { fullName, messageForm } from '@single-shift/rules';
import {
  dotted,
  fieldName,
  formatInstant,
  formatShiftTime,
  messageHeading,
} from '@single-shift/words';
import { markThreadRead, sendMessage, useThread } from '../data/messages.ts';
import { useLanguage } from '../i18n/language.ts';
import { FormDialog } from '../ui/form-dialog.tsx';
import { LongTextField } from '../ui/inputs.tsx';
import { TwoLines } from '../ui/page.tsx';
import { PagedTable } from '../ui/paged-table.tsx';
import { Tag } from '../ui/tag.tsx';

const TEXT = {
  messages: { ja: 'メッセージ', en: 'Messages' },
  none: { ja: 'メッセージはまだありません。', en: 'No messages yet.' },
  office: { ja: '事務局', en: 'Office' },
  read: { ja: '既読', en: 'Read' },
  send: { ja: '送信', en: 'Send' },
};

function Thread({ application }: { application: StaffApplication }) {
  const { t, language } = useLanguage();
  const cell = (message: Message) => {
    const { fromWorker, createdAt, read, body } = message;
    const heading = messageHeading(message);
    const author = fromWorker ? fullName(application.worker) : t(TEXT.office);
    return (
      <TwoLines
        under={dotted(
          author,
          formatInstant(createdAt, language),
          !fromWorker && read && t(TEXT.read),
        )}
      >
        {heading && <Tag tone="notice">{t(heading)}</Tag>}{' '}
        <span style={{ whiteSpace: 'pre-line' }}>{body}</span>
      </TwoLines>
    );
  };
  return (
    <PagedTable
      list={useThread(application.id)}
      empty={t(TEXT.none)}
      keyOf={({ id }) => id}
      columns={[{ header: formatShiftTime(application.posting, language), cell }]}
    />
  );
}

/** `unreadId` is the worker's message that a reply answers, and so marks as read. */
export function ThreadDialog({
  application,
  unreadId,
}: {
  application: StaffApplication;
  unreadId?: string;
}) {
  const { t, language } = useLanguage();
  const { id, worker } = application;
  async function reply(message: { body: string }, key: string): Promise<void> {
    await sendMessage(id, message, key);
    if (unreadId) await markThreadRead(id, unreadId);
  }
  return (
    <FormDialog
      label={t(TEXT.messages)}
      title={fullName(worker)}
      action={t(TEXT.send)}
      schema={messageForm}
      defaults={{ body: '' }}
      send={reply}
    >
      <Box mah={320} style={{ overflowY: 'auto' }}>
        <Thread application={application} />
      </Box>
      <LongTextField name="body" label={fieldName('message', language)} />
    </FormDialog>
  );
}
