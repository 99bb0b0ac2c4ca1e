import type { Me } from '@single-shift/api-client';
import { type Profile, profileFormAt } from '@single-shift/rules';
import { useSchemaForm } from '../../components/form';
import { LeaveGuard } from '../../components/leave-guard';
import { NoDataYet } from '../../components/query-view';
import { Screen } from '../../components/screen';
import { WriteButton } from '../../components/write-button';
import { useNow } from '../../data/clock';
import { problemOf } from '../../data/errors';
import { useMe, useSaveProfile } from '../../data/me';
import { COMMON } from '../../i18n/common';
import { useLanguage } from '../../i18n/language';
import { Callout } from '../../ui/callout';
import { ProfileFields } from './profile-fields';

const SAVE_AND_VERIFY = { ja: '保存して、本人確認をやり直す', en: 'Save, and verify again' };

function ProfileEditor({ me }: { me: Extract<Me, { hasProfile: true }> }) {
  const { t } = useLanguage();
  const save = useSaveProfile();
  const { control, submitWith, formState, reset } = useSchemaForm(profileFormAt(useNow()), me);
  // The server has said what the change costs, so pressing again is agreeing to it.
  const checkAgain = problemOf(save.error)?.code === 'identity_check_needed';

  async function send(profile: Profile): Promise<void> {
    await save.mutateAsync({ ...profile, checkAgain });
    reset(profile);
  }
  const footer = (
    <>
      {save.isSuccess && !formState.isDirty && <Callout tone="good" text={t(COMMON.saved)} />}
      <WriteButton
        label={t(checkAgain ? SAVE_AND_VERIFY : COMMON.save)}
        write={save}
        onPress={submitWith(send)}
      />
    </>
  );
  return (
    <Screen title={t(COMMON.profile)} footer={footer}>
      <ProfileFields control={control} />
      <LeaveGuard hasUnsaved={formState.isDirty} />
    </Screen>
  );
}

export function ProfileEditScreen() {
  const { t } = useLanguage();
  const me = useMe();
  if (me.data?.hasProfile) return <ProfileEditor me={me.data} />;
  return (
    <Screen title={t(COMMON.profile)}>
      <NoDataYet query={me} />
    </Screen>
  );
}
