import type { Application } from '@single-shift/api-client';
import { dotted, formatShiftTime } from '@single-shift/words';
import { router, useLocalSearchParams } from 'expo-router';
import { ApplicationTags } from '../../components/application-tags';
import { ConditionsLink, MessagesLink } from '../../components/booking-links';
import { Changes } from '../../components/changes';
import { FeedbackCard } from '../../components/feedback-card';
import { LeaveShift } from '../../components/leave-shift';
import { PlaceCard } from '../../components/place-card';
import { QueryView } from '../../components/query-view';
import { Reconfirm } from '../../components/reconfirm';
import { Screen } from '../../components/screen';
import { SentNotice } from '../../components/sent-notice';
import { useApplication } from '../../data/applications';
import { useNow } from '../../data/clock';
import { useLanguage } from '../../i18n/language';
import { Card } from '../../ui/card';
import { FileTextIcon } from '../../ui/icons';
import { LinkRow } from '../../ui/rows';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { Checklist } from './checklist';
import { ClockedTimes, DayActions, dayStepsOf } from './day-actions';
import { DayContact } from './day-contact';

const TEXT = {
  title: { ja: '当日の案内', en: 'Shift day' },
  meet: (time: string) => ({ ja: `${time} 集合`, en: `Meet at ${time}` }),
  details: { ja: '仕事内容と給与', en: 'Duties and pay' },
};

function DayCard({ application }: { application: Application }) {
  const { t, language } = useLanguage();
  const { onHero, quietOnHero } = useTheme().colors;
  const { posting } = application;
  const now = useNow();
  return (
    <>
      <Card hero>
        <Text color={quietOnHero}>{formatShiftTime(posting, language)}</Text>
        <Text size="display" color={onHero}>
          {t(TEXT.meet(posting.startTime))}
        </Text>
        <Text size="large" color={onHero}>
          {dotted(posting.venueName, posting.meetingPoint)}
        </Text>
        <Text color={quietOnHero}>{posting.title}</Text>
      </Card>
      <ClockedTimes application={application} />
      <Reconfirm application={application} />
      <SentNotice application={application} />
      <Changes application={application} />
      <PlaceCard posting={posting} />
      <Checklist application={application} />
      <DayContact contact={application.dayContact} />
      <Card>
        <LinkRow
          icon={FileTextIcon}
          label={t(TEXT.details)}
          onPress={() => router.navigate(`/postings/${posting.id}`)}
        />
        <MessagesLink applicationId={application.id} unread={application.unreadMessages} />
        <ConditionsLink applicationId={application.id} />
        <LeaveShift application={application} />
      </Card>
      {new Date(posting.startsAt) <= now && (
        <FeedbackCard applicationId={application.id} isWorked={new Date(posting.endsAt) <= now} />
      )}
    </>
  );
}

export function ShiftDayScreen() {
  const { t } = useLanguage();
  const now = useNow();
  const query = useApplication(useLocalSearchParams<{ id: string }>().id);
  const application = query.data;
  const steps = application && dayStepsOf(application, now);
  const hasStep = steps && (steps.direction !== undefined || steps.mayBeLate);
  return (
    <Screen
      title={t(TEXT.title)}
      source={query}
      actions={application && <ApplicationTags application={application} />}
      footer={application && hasStep && <DayActions application={application} {...steps} />}
    >
      <QueryView query={query}>{(loaded) => <DayCard application={loaded} />}</QueryView>
    </Screen>
  );
}
