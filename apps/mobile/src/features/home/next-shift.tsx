import type { Application } from '@single-shift/api-client';
import { addDays, dayOf, takesClocking } from '@single-shift/rules';
import { dotted, formatShiftTime } from '@single-shift/words';
import { router } from 'expo-router';
import { ApplicationTags } from '../../components/application-tags';
import { Reconfirm } from '../../components/reconfirm';
import { useApplications } from '../../data/applications';
import { useNow } from '../../data/clock';
import { itemsOf } from '../../data/paging';
import { useLanguage } from '../../i18n/language';
import { Card } from '../../ui/card';
import { CalendarIcon, MapPinIcon } from '../../ui/icons';
import { Row } from '../../ui/layout';
import { IconLine, LinkRow } from '../../ui/rows';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';

const TEXT = {
  next: { ja: '次のシフト', en: 'Next shift' },
  today: { ja: 'きょう', en: 'today' },
  tomorrow: { ja: 'あした', en: 'tomorrow' },
  none: { ja: '予定のシフトはありません', en: 'No upcoming shift' },
  find: { ja: '空いている日のシフトをさがす', en: 'Find one for a day when you are free' },
};

/** The card stays past the end for someone who has yet to clock out. */
const isStillAtWork = ({ clockedInAt, clockedOutAt, posting }: Application, now: Date) =>
  clockedInAt !== null && !clockedOutAt && takesClocking(posting, now);

function NextShiftCard({ booking, today }: { booking: Application; today: string }) {
  const { t, language } = useLanguage();
  const { onHero, quietOnHero } = useTheme().colors;
  const { posting } = booking;
  const when = { [today]: TEXT.today, [addDays(today, 1)]: TEXT.tomorrow }[posting.date];
  return (
    <Card hero onPress={() => router.push(`/day/${booking.id}`)}>
      <Row spread wrap>
        <Text size="small" color={quietOnHero}>
          {dotted(t(TEXT.next), when && t(when))}
        </Text>
        <ApplicationTags application={booking} />
      </Row>
      <Text size="title" color={onHero}>
        {formatShiftTime(posting, language)}
      </Text>
      <Text color={onHero}>{posting.title}</Text>
      <IconLine icon={MapPinIcon} color={quietOnHero}>
        <Text size="small" color={quietOnHero}>
          {dotted(posting.venueName, posting.meetingPoint)}
        </Text>
      </IconLine>
    </Card>
  );
}

export function NextShift() {
  const { t } = useLanguage();
  const now = useNow();
  const { data } = useApplications('confirmed');
  if (!data) return null;

  const booking = itemsOf(data).find(
    (each) => new Date(each.posting.endsAt) > now || isStillAtWork(each, now),
  );
  if (booking)
    return (
      <>
        <NextShiftCard booking={booking} today={dayOf(now)} />
        <Reconfirm application={booking} />
      </>
    );
  return (
    <Card>
      <LinkRow
        icon={CalendarIcon}
        label={t(TEXT.none)}
        detail={t(TEXT.find)}
        onPress={() => router.navigate('/search')}
      />
    </Card>
  );
}
