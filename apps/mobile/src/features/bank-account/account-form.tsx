import {
  ACCOUNT_TYPES,
  bankAccountForm,
  isSameHolder,
  JAPAN_POST_CODE,
  toBankName,
} from '@single-shift/rules';
import { ACCOUNT_TYPE_LABELS } from '@single-shift/words';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { FormChoice, FormText, useSchemaForm } from '../../components/form';
import { LeaveGuard } from '../../components/leave-guard';
import { Screen } from '../../components/screen';
import { WriteButton } from '../../components/write-button';
import { useSaveBankAccount } from '../../data/bank';
import { COMMON } from '../../i18n/common';
import { useLanguage } from '../../i18n/language';
import { Callout } from '../../ui/callout';
import { Segments } from '../../ui/segments';
import { ListingPicker, type Picked } from './listing-picker';

const WAYS = {
  symbol: { ja: '記号・番号', en: 'Symbol and number' },
  branch: { ja: '店名・口座番号', en: 'Branch and account' },
};

const TEXT = {
  bank: { ja: '金融機関', en: 'Bank' },
  branch: { ja: '支店', en: 'Branch' },
  postNumber: { ja: '番号', en: 'Number' },
  symbolHint: {
    ja: '通帳やカードにある5桁の数字',
    en: 'The 5 digits (記号) on your passbook or card',
  },
  holderHint: {
    ja: '通帳のとおり、カタカナか英字で',
    en: 'In kana or capitals, as in your passbook',
  },
  preview: (name: string) => ({ ja: `銀行での表記: ${name}`, en: `The bank will see: ${name}` }),
  otherName: {
    ja: 'プロフィールのフリガナと違うため、事務局が確認してから振り込みます。',
    en: 'This differs from the name in your profile, so the agency will check it before paying.',
  },
  passwordHint: {
    ja: '口座の変更には、ログインのパスワードが必要です。',
    en: 'Changing your account needs your sign-in password.',
  },
};

interface Props {
  ownKana: string;
  isChange: boolean;
  onSaved: () => void;
}

export function AccountForm({ ownKana, isChange, onSaved }: Props) {
  const { t } = useLanguage();
  const save = useSaveBankAccount();
  const { control, submitWith, setValue, formState } = useSchemaForm(bankAccountForm, {
    bankCode: '',
    type: 'ordinary',
    number: '',
    holderKana: ownKana,
  });
  const [bank, setBank] = useState<Picked>();
  const [branch, setBranch] = useState<Picked>();
  const [way, setWay] = useState<keyof typeof WAYS>('branch');
  const holder = useWatch({ control, name: 'holderKana' });
  const holderAtBank = toBankName(holder);
  const typed = { shouldDirty: true, shouldValidate: formState.isSubmitted };

  function pickBranch(picked: Picked | undefined): void {
    setBranch(picked);
    setValue('branchCode', picked?.code, typed);
  }
  function chooseWay(chosen: keyof typeof WAYS): void {
    setWay(chosen);
    setValue('symbol', undefined);
    pickBranch(undefined);
  }
  function pickBank(picked: Picked): void {
    setBank(picked);
    setValue('bankCode', picked.code, typed);
    chooseWay(picked.code === JAPAN_POST_CODE ? 'symbol' : 'branch');
  }
  const submit = submitWith((account) => save.mutateAsync(account).then(onSaved));
  return (
    <Screen
      title={t(COMMON.bankAccount)}
      footer={<WriteButton label={t(COMMON.save)} write={save} onPress={submit} />}
    >
      <ListingPicker
        label={t(TEXT.bank)}
        picked={bank}
        error={formState.errors.bankCode?.message}
        onPick={pickBank}
      />
      {bank?.code === JAPAN_POST_CODE && (
        <Segments
          options={['symbol', 'branch']}
          labelOf={(each) => t(WAYS[each])}
          value={way}
          onChange={chooseWay}
        />
      )}
      {way === 'symbol' && (
        <FormText
          key={bank?.code}
          control={control}
          name="symbol"
          inputMode="numeric"
          hint={t(TEXT.symbolHint)}
        />
      )}
      {way === 'branch' && bank && (
        <>
          <ListingPicker
            label={t(TEXT.branch)}
            bankCode={bank.code}
            picked={branch}
            error={formState.errors.branchCode?.message}
            onPick={pickBranch}
          />
          <FormChoice
            control={control}
            name="type"
            options={ACCOUNT_TYPES}
            labelOf={(type) => t(ACCOUNT_TYPE_LABELS[type])}
          />
        </>
      )}
      <FormText
        control={control}
        name="number"
        label={way === 'symbol' ? t(TEXT.postNumber) : undefined}
        inputMode="numeric"
      />
      <FormText
        control={control}
        name="holderKana"
        hint={t(holderAtBank ? TEXT.preview(holderAtBank) : TEXT.holderHint)}
      />
      {holderAtBank && !isSameHolder(holder, ownKana) && (
        <Callout tone="notice" text={t(TEXT.otherName)} />
      )}
      {isChange && (
        <FormText
          control={control}
          name="password"
          secureTextEntry
          autoComplete="current-password"
          hint={t(TEXT.passwordHint)}
        />
      )}
      <LeaveGuard hasUnsaved={formState.isDirty} />
    </Screen>
  );
}
