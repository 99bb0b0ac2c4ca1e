import { pointAdjustmentForm } from '@single-shift/rules';
import { fieldName, formatInstant, formatNumber, POINT_SOURCE_LABELS } from '@single-shift/words';
import { useMay } from '../../data/session.ts';
import { adjustPoints, usePoints } from '../../data/workers.ts';
import { COMMON } from '../../i18n/common.ts';
import { useLanguage } from '../../i18n/language.ts';
import { FormDialog } from '../../ui/form-dialog.tsx';
import { TextField } from '../../ui/inputs.tsx';
import { Section } from '../../ui/page.tsx';
import { PagedTable } from '../../ui/paged-table.tsx';

const TEXT = {
  title: (balance: string) => ({ ja: `ポイント ${balance}`, en: `Points: ${balance}` }),
  adjust: { ja: 'ポイントを調整', en: 'Adjust points' },
  minus: {
    ja: '減らすときは -100 のように入力します。',
    en: 'To take points away, type a minus: -100.',
  },
  none: { ja: 'ポイントの履歴はありません。', en: 'No points yet.' },
};

export function PointsSection({ workerId }: { workerId: string }) {
  const { t, language } = useLanguage();
  const may = useMay();
  const points = usePoints(workerId);
  const balance = points.query.data?.pages[0]?.balance;
  const adjust = may('coordinator') && (
    <FormDialog
      label={t(TEXT.adjust)}
      schema={pointAdjustmentForm}
      defaults={{}}
      send={(values, key) => adjustPoints(workerId, values, key)}
    >
      <TextField name="delta" description={t(TEXT.minus)} />
      <TextField name="reason" label={t(COMMON.reasonForWorker)} />
    </FormDialog>
  );
  return (
    <Section
      title={t(TEXT.title(balance === undefined ? '–' : formatNumber(balance)))}
      actions={adjust}
    >
      <PagedTable
        list={points}
        empty={t(TEXT.none)}
        keyOf={(entry) => entry.id}
        columns={[
          { header: t(COMMON.when), cell: (entry) => formatInstant(entry.createdAt, language) },
          {
            header: fieldName('reason', language),
            cell: (entry) => entry.reason ?? t(POINT_SOURCE_LABELS[entry.source]),
          },
          {
            header: fieldName('delta', language),
            kind: 'figure',
            cell: (entry) => formatNumber(entry.delta),
          },
        ]}
      />
    </Section>
  );
}
