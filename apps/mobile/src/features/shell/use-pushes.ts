import { useEffect } from 'react';
import { openNotice } from '../../components/open-notice';
import {
  markShown,
  useDeviceRegistration,
  useInbox,
  useNotificationPermission,
} from '../../data/notifications';
import { useRefreshOnChange } from '../../data/use-refresh-on-change';
import { onNotificationTap, onPush, showNotification } from '../../device/notifications';

/** What fails here is tried again at the next start or fetch, and the inbox has it regardless. */
const leaveForNextTime = () => undefined;

/** Shows what the server has queued as local notifications, and keeps the screens in step. */
export function usePushes(): void {
  const { data, refetch } = useInbox();
  const inbox = data?.pages[0];
  useDeviceRegistration(useNotificationPermission().data === 'granted');

  const toShow = inbox?.toShow;
  useEffect(() => {
    if (!toShow?.length) return;
    const unread = toShow.filter((push) => !push.read);
    Promise.all(unread.map(showNotification))
      .then(() => markShown(toShow.map((push) => push.id)))
      .catch(leaveForNextTime);
  }, [toShow]);

  useRefreshOnChange(inbox && (inbox.items[0]?.sequence ?? 0));

  useEffect(() => onPush(() => void refetch()), [refetch]);
  useEffect(() => onNotificationTap(openNotice), []);
}
