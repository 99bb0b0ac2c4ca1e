import { Radio, Stack, Text } from '@mantine/core';
import type { Payout } from '@single-shift/api-client';
import { disputeResolutionForm, taxEntryForm } from '@single-shift/rules';
import { describeAccount, dotted, formatDay, formatYen } from '@single-shift/words';
import { approveAccount, enterTax, resolveDispute } from '../data/payouts.ts';
import { COMMON } from '../i18n/common.ts';
import { useLanguage } from '../i18n/language.ts';
import { ConfirmDialog, FormDialog } from '../ui/form-dialog.tsx';
import { LongTextField, NumberField, useField } from '../ui/inputs.tsx';

const TEXT = {
  approve: { ja: '口座を承認', en: 'Approve account' },
  approveNote: {
    ja: '名義がプロフィールと違うか、パスワードの再設定の直後に登録された口座です。本人に確認してから承認してください。',
    en: 'Its holder differs from the profile, or it was saved just after a password reset. Check with the worker first.',
  },
  tax: { ja: '税額を入力', en: 'Enter tax' },
  taxNote: {
    ja: '同じ雇用主で2か月を超えたため、丙欄は使えません。甲欄か乙欄の税額を入力してください。',
    en: 'Past two months with one employer, column 丙 no longer applies. Enter the tax from column 甲 or 乙.',
  },
  taxable: (yen: string) => ({ ja: `課税対象 ${yen}`, en: `${yen} taxable` }),
  resolve: { ja: '結果を確定', en: 'Resolve' },
  resolveNote: {
    ja: '振込サービスから「支払済み」と「失敗」の両方が届きました。銀行の記録を確認してください。',
    en: "The provider has said both “paid” and “failed”. Check the bank's own records.",
  },
  moved: { ja: '入金されていた', en: 'The money moved' },
  notMoved: { ja: '入金されていない', en: 'It did not move' },
};

const PRIMARY = { size: 'xs' } as const;

function MoneyMovedField() {
  const { t } = useLanguage();
  const { value, shared } = useField({ name: 'moneyMoved' });
  return (
    <Radio.Group
      {...shared}
      value={String(value)}
      onChange={(chosen) => shared.onChange(chosen === 'true')}
    >
      <Stack gap="xs" my="xs">
        <Radio value="true" label={t(TEXT.moved)} />
        <Radio value="false" label={t(TEXT.notMoved)} />
      </Stack>
    </Radio.Group>
  );
}

/** The step that clears each thing holding a payout back. */
export function PayoutHolds({
  payout: { id, holds, account, taxLines, settledAt, workerName },
}: {
  payout: Payout;
}) {
  const { t, language } = useLanguage();
  const untaxed = holds.includes('tax') && taxLines.find((line) => line.taxYen === null);
  return (
    <>
      {holds.includes('account') && account && (
        <ConfirmDialog label={t(TEXT.approve)} button={PRIMARY} run={() => approveAccount(id)}>
          <Text fw={700}>
            {dotted(workerName, describeAccount(account, language), account.holderKana)}
          </Text>
          <Text>{t(TEXT.approveNote)}</Text>
        </ConfirmDialog>
      )}
      {untaxed && (
        <FormDialog
          label={t(TEXT.tax)}
          button={PRIMARY}
          schema={taxEntryForm}
          defaults={{ ...untaxed, taxYen: '' }}
          send={(entry) => enterTax(id, entry)}
        >
          <Text fw={700}>
            {dotted(
              workerName,
              untaxed.employerName,
              formatDay(untaxed.workDate, language),
              t(TEXT.taxable(formatYen(untaxed.taxableYen))),
            )}
          </Text>
          <Text>{t(TEXT.taxNote)}</Text>
          <NumberField name="taxYen" leftSection="¥" />
        </FormDialog>
      )}
      {holds.includes('dispute') && settledAt && (
        <FormDialog
          label={t(TEXT.resolve)}
          button={PRIMARY}
          schema={disputeResolutionForm}
          defaults={{ reason: '' }}
          send={(values) => resolveDispute(id, values)}
        >
          <Text>{t(TEXT.resolveNote)}</Text>
          <MoneyMovedField />
          <LongTextField name="reason" label={t(COMMON.reasonForWorker)} />
        </FormDialog>
      )}
    </>
  );
}
