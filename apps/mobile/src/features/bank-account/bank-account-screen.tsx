import { describeAccount, fieldName } from '@single-shift/words';
import { useState } from 'react';
import { NoDataYet } from '../../components/query-view';
import { goBack, Screen } from '../../components/screen';
import { WriteButton } from '../../components/write-button';
import { useBankAccount } from '../../data/bank';
import { useMe } from '../../data/me';
import { COMMON } from '../../i18n/common';
import { useLanguage } from '../../i18n/language';
import { Button } from '../../ui/button';
import { Callout } from '../../ui/callout';
import { Card } from '../../ui/card';
import { LandmarkIcon } from '../../ui/icons';
import { Detail, IconLine } from '../../ui/rows';
import { Text } from '../../ui/text';
import { AccountForm } from './account-form';

const TEXT = {
  change: { ja: '口座を変更する', en: 'Change account' },
  needsApproval: {
    ja: 'この口座は、最初の振込の前に事務局が確認します。',
    en: 'The agency will check this account before the first payment.',
  },
  underWay: {
    ja: '変更しても、手続き中の振込の行き先は変わりません。',
    en: 'A change never redirects a transfer that is already under way.',
  },
};

export function BankAccountScreen() {
  const { t, language } = useLanguage();
  const [saved, me] = [useBankAccount(), useMe()];
  const [isChanging, setIsChanging] = useState(false);
  if (!saved.data || !me.data?.hasProfile) {
    return (
      <Screen title={t(COMMON.bankAccount)}>
        <NoDataYet query={saved.data ? me : saved} />
      </Screen>
    );
  }

  const { account } = saved.data;
  if (!account || isChanging)
    return (
      <AccountForm
        ownKana={me.data.kana}
        isChange={isChanging}
        onSaved={() => setIsChanging(false)}
      />
    );
  return (
    <Screen
      title={t(COMMON.bankAccount)}
      footer={<Button label={t(COMMON.done)} onPress={goBack} />}
    >
      <Card>
        <IconLine icon={LandmarkIcon}>
          <Text size="large" bold>
            {describeAccount(account, language)}
          </Text>
        </IconLine>
        <Detail label={fieldName('holderKana', language)} value={account.holderName} />
      </Card>
      {account.needsApproval && <Callout tone="notice" text={t(TEXT.needsApproval)} />}
      <WriteButton kind="secondary" label={t(TEXT.change)} onPress={() => setIsChanging(true)} />
      <Text size="small" quiet center>
        {t(TEXT.underWay)}
      </Text>
    </Screen>
  );
}
