import { useEffect } from 'react';
import { openNotice } from '../../components/open-notice';
import { registerDevice } from '../../data/me';
import { markShown, useInbox, useNotificationPermission } from '../../data/notifications';
import { useRefreshOnChange } from '../../data/use-refresh-on-change';
import { onNotificationTap, pushToken, showNotification } from '../../device/notifications';

/** What fails here is tried again at the next start or fetch, and the inbox has it regardless. */
const leaveForNextTime = () => undefined;

/** Shows what the server has queued as local notifications, and keeps the screens in step. */
export function usePushes(): void {
  const inbox = useInbox().data?.pages[0];
  const isGranted = useNotificationPermission().data === 'granted';

  const toShow = inbox?.toShow;
  useEffect(() => {
    if (!toShow?.length) return;
    const unread = toShow.filter((push) => !push.read);
    Promise.all(unread.map(showNotification))
      .then(() => markShown(toShow.map((push) => push.id)))
      .catch(leaveForNextTime);
  }, [toShow]);

  useRefreshOnChange(inbox && (inbox.items[0]?.sequence ?? 0));

  useEffect(() => {
    if (!isGranted) return;
    pushToken()
      .then((token) => (token ? registerDevice(token) : undefined))
      .catch(leaveForNextTime);
  }, [isGranted]);

  useEffect(() => onNotificationTap(openNotice), []);
}
