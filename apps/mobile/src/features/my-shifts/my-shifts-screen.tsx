import { type Section, SECTIONS } from '@single-shift/rules';
import { APPLICATION_STATUS_LABELS, type Bilingual } from '@single-shift/words';
import { router, useLocalSearchParams } from 'expo-router';
import { PagedList } from '../../components/paged-list';
import { Screen } from '../../components/screen';
import { useActiveApplications, useApplications } from '../../data/applications';
import { useWaitlist } from '../../data/waitlist';
import { COMMON } from '../../i18n/common';
import { useLanguage } from '../../i18n/language';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { CalendarCheckIcon, CalendarIcon } from '../../ui/icons';
import { Column } from '../../ui/layout';
import { Placeholder } from '../../ui/placeholder';
import { Segments } from '../../ui/segments';
import { space } from '../../ui/theme';
import { ApplicationCard } from './application-card';
import { CALENDAR } from './calendar-screen';
import { WaitingCard } from './waiting';

const EMPTY: Record<Section, Bilingual> = {
  applied: { ja: '応募中のシフトはありません', en: 'No applications are waiting' },
  confirmed: { ja: '確定したシフトはありません', en: 'No confirmed shifts' },
  completed: { ja: '完了したシフトはまだありません', en: 'No completed shifts yet' },
  cancelled: { ja: 'キャンセルになったシフトはありません', en: 'Nothing has been cancelled' },
};

export function MyShiftsScreen() {
  const { t } = useLanguage();
  const asked = useLocalSearchParams<{ section?: string }>().section;
  const hasBooking = useActiveApplications().some(({ status }) => status === 'confirmed');
  const section = SECTIONS.find((each) => each === asked) ?? (hasBooking ? 'confirmed' : 'applied');
  const applications = useApplications(section);

  const waitlist = useWaitlist().data?.items ?? [];
  // An offer soon lapses, so it leads whichever section is open.
  const entries = [
    ...waitlist.filter((entry) => entry.offerExpiresAt),
    ...waitlist.filter((entry) => !entry.offerExpiresAt && section === 'applied'),
  ];
  const header =
    entries.length > 0 &&
    entries.map((entry) => <WaitingCard key={entry.postingId} entry={entry} />);
  const empty = (
    <Placeholder icon={CalendarCheckIcon} title={t(EMPTY[section])}>
      <Button
        kind="secondary"
        label={t(COMMON.findShifts)}
        onPress={() => router.navigate('/search')}
      />
    </Placeholder>
  );
  return (
    <Screen
      root
      list
      title={t(COMMON.myShifts)}
      source={applications}
      actions={
        <Chip icon={CalendarIcon} label={t(CALENDAR)} onPress={() => router.push('/calendar')} />
      }
    >
      <Column style={{ paddingHorizontal: space.lg }}>
        <Segments
          options={SECTIONS}
          labelOf={(each) => t(APPLICATION_STATUS_LABELS[each])}
          value={section}
          onChange={(each) => router.setParams({ section: each })}
        />
      </Column>
      <PagedList
        key={section}
        query={applications}
        keyOf={(application) => application.id}
        header={header}
        empty={header ? null : empty}
      >
        {(application) => <ApplicationCard application={application} />}
      </PagedList>
    </Screen>
  );
}
