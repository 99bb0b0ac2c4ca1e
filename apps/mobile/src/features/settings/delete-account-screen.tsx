import type { DeletionPreview } from '@single-shift/api-client';
import { passwordForm, type Ties, tiesLeft } from '@single-shift/rules';
import { describeTie, formatNumber } from '@single-shift/words';
import { type Href, router } from 'expo-router';
import { FormText, useSchemaForm } from '../../components/form';
import { QueryView } from '../../components/query-view';
import { Screen } from '../../components/screen';
import { WriteButton } from '../../components/write-button';
import { useDeleteAccount, useDeletionPreview, useOwnData } from '../../data/account';
import { printPage } from '../../device/documents';
import { useLanguage } from '../../i18n/language';
import { Button } from '../../ui/button';
import { Callout } from '../../ui/callout';
import { Card } from '../../ui/card';
import { PrinterIcon, XIcon } from '../../ui/icons';
import { IconLine } from '../../ui/rows';
import { Heading, Text } from '../../ui/text';
import { DownloadData } from './download-data';
import { payslipsPage } from './payslips-page';
import { DELETE_ACCOUNT } from './text';

const TEXT = {
  blocked: { ja: 'いまは退会できません', en: 'Your account cannot be deleted yet' },
  see: { ja: '確認する', en: 'Show me' },
  lost: { ja: '退会すると失われるもの', en: 'What you will lose' },
  always: { ja: 'プロフィール、写真、振込先の口座', en: 'Your profile, photos and bank account' },
  points: (count: number) => ({
    ja: `${formatNumber(count)}ポイント`,
    en: `${formatNumber(count)} points`,
  }),
  giftCodes: (count: number) => ({
    ja: `ギフトコード${count}件（先に控えてください）`,
    en: `Gift codes: ${count}. Copy them first.`,
  }),
  openApplications: (count: number) => ({
    ja: `応募中のシフト${count}件`,
    en: `Open applications: ${count}`,
  }),
  kept: {
    ja: '研修の予約も取り消されます。賃金の記録は、法律により5年間（税の記録は7年間）保管されます。',
    en: 'Training seats are freed. By law, wage records are kept for five years, and tax records for seven.',
  },
  payslips: { ja: '給与明細を印刷・PDFで保存', en: 'Print or save my payslips' },
  final: { ja: '退会は取り消せません。', en: 'This cannot be undone.' },
  confirm: { ja: '退会してデータを消す', en: 'Delete my account for good' },
};

const WHERE_TO_SETTLE: Record<keyof Ties, Href> = {
  confirmedShifts: '/shifts?section=confirmed',
  unpaidYen: '/earnings',
  pendingPayouts: '/earnings?list=payouts',
  pendingExchanges: '/gift-codes',
};

function Blocks({ ties }: { ties: Ties }) {
  const { t } = useLanguage();
  return (
    <>
      <Heading>{t(TEXT.blocked)}</Heading>
      {tiesLeft(ties).map((tie) => (
        <Callout key={tie} tone="notice" text={t(describeTie(tie, ties))}>
          <Button
            kind="link"
            label={t(TEXT.see)}
            onPress={() => router.navigate(WHERE_TO_SETTLE[tie])}
          />
        </Callout>
      ))}
    </>
  );
}

function Losses({ preview }: { preview: DeletionPreview }) {
  const { t, language } = useLanguage();
  const print = useOwnData((data) => printPage(payslipsPage(data, language)));
  const counted = (['points', 'giftCodes', 'openApplications'] as const)
    .filter((loss) => preview[loss] > 0)
    .map((loss) => TEXT[loss](preview[loss]));
  return (
    <>
      <Card>
        <Heading>{t(TEXT.lost)}</Heading>
        {[...counted, TEXT.always].map((loss) => (
          <IconLine key={loss.en} icon={XIcon}>
            <Text>{t(loss)}</Text>
          </IconLine>
        ))}
        <Text size="small" quiet>
          {t(TEXT.kept)}
        </Text>
      </Card>
      {preview.paidShifts > 0 && (
        <WriteButton
          kind="secondary"
          icon={PrinterIcon}
          label={t(TEXT.payslips)}
          write={print}
          onPress={print.mutate}
        />
      )}
      <DownloadData />
    </>
  );
}

export function DeleteAccountScreen() {
  const { t } = useLanguage();
  const query = useDeletionPreview();
  const deletion = useDeleteAccount();
  const { control, submitWith } = useSchemaForm(passwordForm, { password: '' });
  const isFree = query.data !== undefined && tiesLeft(query.data.ties).length === 0;
  const footer = (
    <WriteButton
      kind="danger"
      label={t(TEXT.confirm)}
      disabled={!isFree}
      write={deletion}
      onPress={submitWith(deletion.mutateAsync)}
    />
  );
  return (
    <Screen title={t(DELETE_ACCOUNT)} footer={footer}>
      <QueryView query={query}>
        {(preview) => (isFree ? <Losses preview={preview} /> : <Blocks ties={preview.ties} />)}
      </QueryView>
      {isFree && (
        <FormText
          control={control}
          name="password"
          hint={t(TEXT.final)}
          secureTextEntry
          autoComplete="current-password"
        />
      )}
    </Screen>
  );
}
