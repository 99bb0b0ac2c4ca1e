import type { Application } from '@single-shift/api-client';
import { takesDayNotices } from '@single-shift/rules';
import { dotted, formatShiftTime } from '@single-shift/words';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { ApplicationTags } from '../../components/application-tags';
import { Changes } from '../../components/changes';
import { ConditionsLink } from '../../components/conditions-link';
import { LeaveShift } from '../../components/leave-shift';
import { PlaceCard } from '../../components/place-card';
import { QueryView } from '../../components/query-view';
import { Screen } from '../../components/screen';
import { SentNotice } from '../../components/sent-notice';
import { useApplication } from '../../data/applications';
import { useNow } from '../../data/clock';
import { useLanguage } from '../../i18n/language';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ClockIcon, FileTextIcon } from '../../ui/icons';
import { LinkRow } from '../../ui/rows';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { Checklist } from './checklist';
import { DayContact } from './day-contact';
import { LateSheet, RUNNING_LATE } from './late-sheet';

const TEXT = {
  title: { ja: '当日の案内', en: 'Shift day' },
  meet: (time: string) => ({ ja: `${time} 集合`, en: `Meet at ${time}` }),
  details: { ja: '仕事内容と給与', en: 'Duties and pay' },
};

function DayCard({ application }: { application: Application }) {
  const { t, language } = useLanguage();
  const { onHero, quietOnHero } = useTheme().colors;
  const { posting } = application;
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
        <ConditionsLink applicationId={application.id} /> <LeaveShift application={application} />
      </Card>
    </>
  );
}

export function ShiftDayScreen() {
  const { t } = useLanguage();
  const now = useNow();
  const query = useApplication(useLocalSearchParams<{ id: string }>().id);
  const [isLate, setIsLate] = useState(false);
  const application = query.data;
  const isShiftDay =
    application?.status === 'confirmed' && takesDayNotices(application.posting, now);
  return (
    <Screen
      title={t(TEXT.title)}
      source={query}
      actions={application && <ApplicationTags application={application} />}
      footer={
        isShiftDay && (
          <Button icon={ClockIcon} label={t(RUNNING_LATE)} onPress={() => setIsLate(true)} />
        )
      }
    >
      <QueryView query={query}>{(loaded) => <DayCard application={loaded} />}</QueryView>
      {isLate && application && (
        <LateSheet application={application} onClose={() => setIsLate(false)} />
      )}
    </Screen>
  );
}
