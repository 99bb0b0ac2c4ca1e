import type { Message } from '@single-shift/api-client';
import { messageForm } from '@single-shift/rules';
import {
  dotted,
  fieldName,
  formatInstant,
  formatShiftTime,
  messageHeading,
} from '@single-shift/words';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { FormText, useSchemaForm } from '../../components/form';
import { LeaveGuard } from '../../components/leave-guard';
import { PagedList } from '../../components/paged-list';
import { Screen } from '../../components/screen';
import { WriteButton } from '../../components/write-button';
import { useApplication } from '../../data/applications';
import { useIsOnline } from '../../data/connection';
import { useMarkThreadRead, useSendMessage, useThread } from '../../data/messages';
import { itemsOf } from '../../data/paging';
import { COMMON } from '../../i18n/common';
import { useLanguage } from '../../i18n/language';
import { MessageCircleIcon } from '../../ui/icons';
import { Column } from '../../ui/layout';
import { Placeholder } from '../../ui/placeholder';
import { Text } from '../../ui/text';
import { radius, space, useTheme } from '../../ui/theme';

const TEXT = {
  none: { ja: 'メッセージはまだありません', en: 'No messages yet' },
  ask: {
    ja: 'このシフトについて、事務局に質問できます。急ぎのときはお電話ください。',
    en: 'Ask the agency about this shift. If it is urgent, please phone.',
  },
  you: { ja: 'あなた', en: 'You' },
  office: { ja: '事務局', en: 'The agency' },
  read: { ja: '既読', en: 'Read' },
  send: { ja: '送信', en: 'Send' },
};

function Bubble({ message }: { message: Message }) {
  const { t, language } = useLanguage();
  const { colors } = useTheme();
  const { fromWorker, body, kind, read, createdAt } = message;
  const heading = messageHeading(message);
  return (
    <Column
      gap="xs"
      style={{
        alignSelf: fromWorker ? 'flex-end' : 'flex-start',
        maxWidth: '88%',
        marginBottom: space.md,
        padding: space.md,
        borderRadius: radius.card,
        backgroundColor: fromWorker ? colors.info.tint : colors.card,
      }}
    >
      {heading && <Text bold>{t(heading)}</Text>}
      {body ? <Text selectable>{body}</Text> : null}
      <Text size="small" quiet>
        {dotted(
          t(fromWorker ? TEXT.you : TEXT.office),
          formatInstant(createdAt, language),
          fromWorker && kind === 'text' && read && t(TEXT.read),
        )}
      </Text>
    </Column>
  );
}

function Composer({ applicationId, onSent }: { applicationId: string; onSent: () => void }) {
  const { t, language } = useLanguage();
  const send = useSendMessage(applicationId);
  const { control, submitWith, formState } = useSchemaForm(messageForm, { body: '' });
  return (
    <>
      <FormText control={control} name="body" label={fieldName('message', language)} multiline />
      <WriteButton
        label={t(TEXT.send)}
        write={send}
        onPress={submitWith((values) => send.mutateAsync(values).then(onSent))}
      />
      <LeaveGuard hasUnsaved={formState.isDirty} />
    </>
  );
}

export function ThreadScreen() {
  const { t, language } = useLanguage();
  const { id } = useLocalSearchParams<{ id: string }>();
  const [thread, posting] = [useThread(id), useApplication(id).data?.posting];
  const { mutate: markRead } = useMarkThreadRead(id);
  const [isOnline, isInSight] = [useIsOnline(), useIsFocused()];
  const [draft, setDraft] = useState(0);
  const messages = itemsOf(thread.data);
  const unreadId = messages.find((message) => !message.fromWorker && !message.read)?.id;
  useEffect(() => {
    if (unreadId && isOnline && isInSight) markRead(unreadId);
  }, [unreadId, isOnline, isInSight, markRead]);

  return (
    <Screen
      list
      title={t(COMMON.messages)}
      source={thread}
      footer={<Composer key={draft} applicationId={id} onSent={() => setDraft(draft + 1)} />}
    >
      {posting && (
        <Text size="small" quiet style={{ paddingHorizontal: space.lg }}>
          {dotted(formatShiftTime(posting, language), posting.title)}
        </Text>
      )}
      <PagedList
        inverted={messages.length > 0}
        query={thread}
        keyOf={(message) => message.id}
        empty={<Placeholder icon={MessageCircleIcon} title={t(TEXT.none)} body={t(TEXT.ask)} />}
      >
        {(message) => <Bubble message={message} />}
      </PagedList>
    </Screen>
  );
}
