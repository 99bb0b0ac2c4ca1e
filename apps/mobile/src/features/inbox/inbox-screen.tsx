import type { Notification } from '@single-shift/api-client';
import { formatInstant } from '@single-shift/words';
import { useEffect, useState } from 'react';
import { openNotice } from '../../components/open-notice';
import { PagedList } from '../../components/paged-list';
import { Screen } from '../../components/screen';
import { useIsOnline } from '../../data/connection';
import { useInbox, useMarkRead } from '../../data/notifications';
import { itemsOf } from '../../data/paging';
import { useLanguage } from '../../i18n/language';
import { Card } from '../../ui/card';
import { BellIcon } from '../../ui/icons';
import { Row } from '../../ui/layout';
import { Placeholder } from '../../ui/placeholder';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';

const TEXT = {
  title: { ja: 'お知らせ', en: 'Notifications' },
  unread: { ja: '新着', en: 'New' },
  none: { ja: 'お知らせはまだありません', en: 'No notifications yet' },
  willCome: {
    ja: 'シフトの確定や給与の振込をここでお知らせします。',
    en: 'Confirmations and payments will appear here.',
  },
};

function NotificationCard({ notification, isNew }: { notification: Notification; isNew: boolean }) {
  const { t, language } = useLanguage();
  return (
    <Card onPress={() => openNotice(notification)}>
      <Row>
        <Text bold fill>
          {notification.title}
        </Text>
        {isNew && <Tag tone="info" label={t(TEXT.unread)} />}
      </Row>
      {notification.body ? <Text>{notification.body}</Text> : null}
      <Text size="small" quiet>
        {formatInstant(notification.createdAt, language)}
      </Text>
    </Card>
  );
}

export function InboxScreen() {
  const { t } = useLanguage();
  const inbox = useInbox();
  const isOnline = useIsOnline();
  const { mutate: markRead } = useMarkRead();
  const items = itemsOf(inbox.data);
  const newestUnread = items.find((item) => !item.read)?.sequence;

  // Opening the inbox reads it, but what was new stays marked for this visit.
  const [readBefore, setReadBefore] = useState<number>();
  if (readBefore === undefined && inbox.data)
    setReadBefore(items.find((item) => item.read)?.sequence ?? 0);

  useEffect(() => {
    if (newestUnread && isOnline) markRead(newestUnread);
  }, [newestUnread, isOnline, markRead]);

  return (
    <Screen list title={t(TEXT.title)} source={inbox}>
      <PagedList
        query={inbox}
        keyOf={(item) => item.id}
        empty={<Placeholder icon={BellIcon} title={t(TEXT.none)} body={t(TEXT.willCome)} />}
      >
        {(item) => (
          <NotificationCard notification={item} isNew={item.sequence > (readBefore ?? 0)} />
        )}
      </PagedList>
    </Screen>
  );
}
