import { fullName } from '@single-shift/rules';
import { dotted, ID_STATUS_LABELS } from '@single-shift/words';
import { router } from 'expo-router';
import { AgencyContact } from '../../components/agency-contact';
import { LegalLinks } from '../../components/legal-links';
import { Screen } from '../../components/screen';
import { useAgency } from '../../data/agency';
import { useMe, useViewer } from '../../data/me';
import { COMMON } from '../../i18n/common';
import { useLanguage } from '../../i18n/language';
import { Card } from '../../ui/card';
import {
  CalendarClockIcon,
  CircleUserRoundIcon,
  GraduationCapIcon,
  HeartIcon,
  HourglassIcon,
  IdCardIcon,
  LandmarkIcon,
  SettingsIcon,
  WalletIcon,
} from '../../ui/icons';
import { Divider } from '../../ui/layout';
import { LinkRow } from '../../ui/rows';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { RecordCard } from './record-card';

const ID_TONES = { none: 'plain', pending: 'notice', verified: 'good', rejected: 'bad' } as const;

/** Names the language in both, for someone who cannot read this one. */
const IN_SETTINGS = {
  ja: '通知、位置情報、言語（Language）',
  en: 'Notifications, location, language (言語)',
};

export function MeScreen() {
  const { t } = useLanguage();
  const me = useMe().data;
  const hasLimits = useViewer().data?.hasLimits;
  const agency = useAgency().data;
  return (
    <Screen root title={t(COMMON.me)}>
      <Card>
        <LinkRow
          icon={WalletIcon}
          label={t(COMMON.earnings)}
          onPress={() => router.push('/earnings')}
        />
        <Divider />
        <LinkRow
          icon={GraduationCapIcon}
          label={t(COMMON.training)}
          onPress={() => router.push('/training')}
        />
        <Divider />
        <LinkRow
          icon={CalendarClockIcon}
          label={t(COMMON.freeTime)}
          onPress={() => router.push('/free-time')}
        />
        <Divider />
        <LinkRow icon={HeartIcon} label={t(COMMON.alerts)} onPress={() => router.push('/alerts')} />
        {hasLimits && (
          <>
            <Divider />
            <LinkRow
              icon={HourglassIcon}
              label={t(COMMON.hours)}
              onPress={() => router.push('/hours')}
            />
          </>
        )}
      </Card>
      <Card>
        <LinkRow
          icon={CircleUserRoundIcon}
          label={t(COMMON.profile)}
          detail={dotted(me?.hasProfile && fullName(me), me?.email)}
          onPress={() => router.push('/profile')}
        />
        <Divider />
        <LinkRow
          icon={IdCardIcon}
          label={t(COMMON.identity)}
          onPress={() => router.push('/identity')}
        >
          {me && <Tag tone={ID_TONES[me.idStatus]} label={t(ID_STATUS_LABELS[me.idStatus])} />}
        </LinkRow>
        <Divider />
        <LinkRow
          icon={LandmarkIcon}
          label={t(COMMON.bankAccount)}
          onPress={() => router.push('/bank-account')}
        />
      </Card>
      <Card>
        <LinkRow
          icon={SettingsIcon}
          label={t(COMMON.settings)}
          detail={t(IN_SETTINGS)}
          onPress={() => router.push('/settings')}
        />
      </Card>
      <RecordCard />
      <Card>
        <Text bold>{agency?.name}</Text>
        <AgencyContact />
        <LegalLinks />
      </Card>
    </Screen>
  );
}
