import { router } from 'expo-router';
import { QueryView } from '../../components/query-view';
import { Screen } from '../../components/screen';
import { useIdentity } from '../../data/identity';
import { COMMON } from '../../i18n/common';
import { useLanguage } from '../../i18n/language';
import { Button } from '../../ui/button';
import { CircleCheckIcon, ClockIcon } from '../../ui/icons';
import { Placeholder } from '../../ui/placeholder';
import { SubmissionForm } from './submission-form';

const TEXT = {
  pending: { ja: '書類を確認しています', en: 'Your ID is under review' },
  willTell: {
    ja: '確認が終わったらお知らせします。',
    en: 'We will tell you as soon as it has been checked.',
  },
  verified: { ja: '本人確認は完了しています', en: 'Your identity is verified' },
  deleted: {
    ja: '日払いを申請できます。写真は削除しました。',
    en: 'You can ask for same-day pay. Your photos have been deleted.',
  },
  seeEarnings: { ja: '給与を見る', en: 'See your earnings' },
};

export function IdentityScreen() {
  const { t } = useLanguage();
  const query = useIdentity();
  if (query.data?.status === 'none' || query.data?.status === 'rejected')
    return <SubmissionForm identity={query.data} />;
  return (
    <Screen title={t(COMMON.identity)}>
      <QueryView query={query}>
        {({ status }) =>
          status === 'pending' ? (
            <Placeholder
              icon={ClockIcon}
              tone="notice"
              title={t(TEXT.pending)}
              body={t(TEXT.willTell)}
            />
          ) : (
            <Placeholder
              icon={CircleCheckIcon}
              tone="good"
              title={t(TEXT.verified)}
              body={t(TEXT.deleted)}
            >
              <Button label={t(TEXT.seeEarnings)} onPress={() => router.dismissTo('/earnings')} />
            </Placeholder>
          )
        }
      </QueryView>
    </Screen>
  );
}
