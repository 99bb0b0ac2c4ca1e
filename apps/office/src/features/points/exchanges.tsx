import { Group } from '@mantine/core';
import type { StaffExchange } from '@single-shift/api-client';
import { EXCHANGE_STATUSES, type ExchangeStatus, giftCodeForm } from '@single-shift/rules';
import { dotted, EXCHANGE_STATUS_LABELS, formatInstant, formatYen } from '@single-shift/words';
import { useState } from 'react';
import { ReasonDialog } from '../../components/reason-dialog.tsx';
import { failExchange, fulfilExchange, useExchanges } from '../../data/points.ts';
import { useMay } from '../../data/session.ts';
import { COMMON } from '../../i18n/common.ts';
import { useLanguage } from '../../i18n/language.ts';
import { FilterChips } from '../../ui/filters.tsx';
import { FormDialog } from '../../ui/form-dialog.tsx';
import { TextField } from '../../ui/inputs.tsx';
import { TextLink } from '../../ui/links.tsx';
import { Section, TwoLines } from '../../ui/page.tsx';
import { PagedTable } from '../../ui/paged-table.tsx';

const TEXT = {
  title: { ja: 'ギフト交換', en: 'Exchanges' },
  card: { ja: 'カード', en: 'Card' },
  deleted: { ja: '退会済み', en: 'Deleted account' },
  fulfil: { ja: 'コードを渡す', en: 'Give code' },
  code: { ja: 'ギフトコード', en: 'Gift code' },
  codeNote: {
    ja: '送ったあとは本人にしか表示されません。',
    en: 'Once sent, only the worker can see it.',
  },
  fail: { ja: '返却する', en: 'Refund' },
  failNote: (who: string) => ({
    ja: `${who}。交換を取りやめ、ポイントを返します。`,
    en: `${who}. The exchange fails, and its points go back.`,
  }),
  none: { ja: '該当する交換はありません。', en: 'No exchanges here.' },
};

function ExchangeActions({ exchange: { id, workerName, faceYen } }: { exchange: StaffExchange }) {
  const { t } = useLanguage();
  const who = dotted(workerName, formatYen(faceYen));
  return (
    <Group gap={6}>
      <ReasonDialog
        label={t(TEXT.fail)}
        note={t(TEXT.failNote(who))}
        send={(values) => failExchange(id, values)}
      />
      <FormDialog
        label={t(TEXT.fulfil)}
        title={who}
        button={{ size: 'xs' }}
        schema={giftCodeForm}
        defaults={{}}
        send={(values) => fulfilExchange(id, values)}
      >
        <TextField name="code" label={t(TEXT.code)} description={t(TEXT.codeNote)} data-autofocus />
      </FormDialog>
    </Group>
  );
}

export function Exchanges() {
  const { t, language } = useLanguage();
  const may = useMay();
  const [status, setStatus] = useState<ExchangeStatus>('pending');
  const filter = (
    <FilterChips
      options={EXCHANGE_STATUSES}
      labelOf={(each) => t(EXCHANGE_STATUS_LABELS[each])}
      value={status}
      onChange={setStatus}
    />
  );
  return (
    <Section title={t(TEXT.title)} actions={filter}>
      <PagedTable
        list={useExchanges(status)}
        empty={t(TEXT.none)}
        keyOf={({ id }) => id}
        columns={[
          {
            header: t(COMMON.worker),
            cell: ({ userId, workerName, failureReason }) => (
              <TwoLines under={failureReason}>
                {userId ? (
                  <TextLink to="/workers/$id" params={{ id: userId }}>
                    {workerName ?? userId}
                  </TextLink>
                ) : (
                  t(TEXT.deleted)
                )}
              </TwoLines>
            ),
          },
          { header: t(COMMON.when), cell: ({ createdAt }) => formatInstant(createdAt, language) },
          {
            header: t(TEXT.card),
            kind: 'figure',
            cell: ({ faceYen }) => <b>{formatYen(faceYen)}</b>,
          },
          may('coordinator') && {
            header: t(COMMON.actions),
            kind: 'actions',
            cell: (exchange) =>
              exchange.status === 'pending' && <ExchangeActions exchange={exchange} />,
          },
        ]}
      />
    </Section>
  );
}
