import { profileFormAt } from '@single-shift/rules';
import { FirstError, useSchemaForm } from '../../components/form';
import { Screen } from '../../components/screen';
import { WriteButton } from '../../components/write-button';
import { useSignOut } from '../../data/auth';
import { useNow } from '../../data/clock';
import { useSaveProfile } from '../../data/me';
import { COMMON } from '../../i18n/common';
import { useLanguage } from '../../i18n/language';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { ProfileFields } from './profile-fields';

const TEXT = {
  title: { ja: 'プロフィール', en: 'Your profile' },
  intro: {
    ja: '応募に必要なのは、これだけです。',
    en: 'This is all you need to apply. There is no résumé.',
  },
};

export function ProfileSetupScreen() {
  const { t } = useLanguage();
  const [save, signOut] = [useSaveProfile(), useSignOut()];
  const { control, submitWith } = useSchemaForm(profileFormAt(useNow()), {
    gender: null,
    experienceTags: [],
  });
  const footer = (
    <>
      {!save.error && <FirstError control={control} />}
      <WriteButton label={t(COMMON.save)} write={save} onPress={submitWith(save.mutateAsync)} />
    </>
  );
  return (
    <Screen
      root
      title={t(TEXT.title)}
      actions={<Button kind="link" label={t(COMMON.signOut)} onPress={signOut.mutate} />}
      footer={footer}
    >
      <Text quiet>{t(TEXT.intro)}</Text>
      <ProfileFields control={control} />
    </Screen>
  );
}
