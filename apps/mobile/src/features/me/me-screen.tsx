import { fullName } from '@single-shift/rules';
import { dotted, ID_STATUS_LABELS } from '@single-shift/words';
import { router } from 'expo-router';
import { useState } from 'react';
import { AgencyContact } from '../../components/agency-contact';
import { LanguageChips } from '../../components/language-chips';
import { LegalLinks } from '../../components/legal-links';
import { Screen } from '../../components/screen';
import { useAgency } from '../../data/agency';
import { useSignOut } from '../../data/auth';
import { useMe } from '../../data/me';
import { COMMON } from '../../i18n/common';
import { useLanguage } from '../../i18n/language';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import {
  CircleUserRoundIcon,
  GraduationCapIcon,
  IdCardIcon,
  LandmarkIcon,
  LanguagesIcon,
  LogOutIcon,
  WalletIcon,
} from '../../ui/icons';
import { Divider } from '../../ui/layout';
import { IconLine, LinkRow } from '../../ui/rows';
import { Sheet } from '../../ui/sheet';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';

const ID_TONES = { none: 'plain', pending: 'notice', verified: 'good', rejected: 'bad' } as const;

const TEXT = {
  language: { ja: '言語', en: 'Language' },
  signOut: { ja: 'ログアウトしますか？', en: 'Sign out?' },
  signOutNote: {
    ja: 'この端末に保存したシフトは消えます。予約はそのままです。',
    en: 'Shifts saved on this phone are cleared. Your bookings stay as they are.',
  },
};

export function MeScreen() {
  const { t } = useLanguage();
  const me = useMe().data;
  const agency = useAgency().data;
  const signOut = useSignOut();
  const [isLeaving, setIsLeaving] = useState(false);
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
        <IconLine icon={LanguagesIcon}>
          <Text bold>{t(TEXT.language)}</Text>
        </IconLine>
        <LanguageChips />
      </Card>
      <Card>
        <Text bold>{agency?.name}</Text>
        <AgencyContact />
        <LegalLinks />
      </Card>
      <Button
        kind="link"
        icon={LogOutIcon}
        label={t(COMMON.signOut)}
        onPress={() => setIsLeaving(true)}
      />
      {isLeaving && (
        <Sheet title={t(TEXT.signOut)} onClose={() => setIsLeaving(false)}>
          <Text quiet>{t(TEXT.signOutNote)}</Text>
          <Button
            kind="danger"
            label={t(COMMON.signOut)}
            busy={signOut.isPending}
            onPress={signOut.mutate}
          />
        </Sheet>
      )}
    </Screen>
  );
}
