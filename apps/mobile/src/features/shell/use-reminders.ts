import { addMs, HOUR_MS } from '@single-shift/rules';
import { dotted, formatShiftTime } from '@single-shift/words';
import { useEffect } from 'react';
import { useApplications } from '../../data/applications';
import { useMe } from '../../data/me';
import { useNotificationPermission } from '../../data/notifications';
import { itemsOf } from '../../data/paging';
import { setReminders } from '../../device/reminders';
import { useLanguage } from '../../i18n/language';

const AHEAD_MS = 2 * HOUR_MS;
/** iOS keeps only the soonest 64. */
const MOST_REMINDERS = 60;

const TITLE = { ja: 'あと2時間でシフトです', en: 'Your shift starts in 2 hours' };

/** Keeps the phone's reminders equal to the confirmed shifts, so that a cancelled one never rings. */
export function useReminders(): void {
  const { language } = useLanguage();
  const bookings = useApplications('confirmed').data;
  const isWanted = useMe().data?.pushShift;
  const isAllowed = useNotificationPermission().data === 'granted';

  useEffect(() => {
    if (!bookings || isWanted === undefined) return;
    const reminders = itemsOf(bookings).map(({ id, posting }) => ({
      applicationId: id,
      at: addMs(posting.startsAt, -AHEAD_MS),
      title: TITLE[language],
      body: dotted(formatShiftTime(posting, language), posting.venueName, posting.meetingPoint),
    }));
    const ahead = reminders.filter(({ at }) => at > new Date()).slice(0, MOST_REMINDERS);
    setReminders(isWanted && isAllowed ? ahead : []);
  }, [bookings, isWanted, isAllowed, language]);
}
