import { router } from 'expo-router';
import { LanguageChips } from '../../components/language-chips';
import { QueryView } from '../../components/query-view';
import { Screen } from '../../components/screen';
import { useMe } from '../../data/me';
import { COMMON } from '../../i18n/common';
import { useLanguage } from '../../i18n/language';
import { Card } from '../../ui/card';
import { CircleUserRoundIcon, KeyRoundIcon, TrashIcon } from '../../ui/icons';
import { Divider } from '../../ui/layout';
import { LinkRow } from '../../ui/rows';
import { Heading } from '../../ui/text';
import { DownloadData } from './download-data';
import { Preferences } from './preferences';
import { SignOut } from './sign-out';
import { CHANGE_PASSWORD, DELETE_ACCOUNT } from './text';

const LANGUAGE = { ja: '言語', en: 'Language' };

export function SettingsScreen() {
  const { t } = useLanguage();
  return (
    <Screen title={t(COMMON.settings)}>
      <Card>
        <Heading>{t(LANGUAGE)}</Heading>
        <LanguageChips />
      </Card>
      <QueryView query={useMe()}>{(me) => <Preferences me={me} />}</QueryView>
      <Card>
        <LinkRow
          icon={CircleUserRoundIcon}
          label={t(COMMON.profile)}
          onPress={() => router.push('/profile')}
        />
        <Divider />
        <LinkRow
          icon={KeyRoundIcon}
          label={t(CHANGE_PASSWORD)}
          onPress={() => router.push('/password')}
        />
        <Divider />
        <SignOut />
        <Divider />
        <LinkRow
          icon={TrashIcon}
          label={t(DELETE_ACCOUNT)}
          onPress={() => router.push('/delete-account')}
        />
      </Card>
      <DownloadData />
    </Screen>
  );
}
