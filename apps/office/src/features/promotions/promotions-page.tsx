import { SimpleGrid } from '@mantine/core';
import { type Audience, isQuietHour, promotionForm } from '@single-shift/rules';
import {
  CATEGORY_LABELS,
  dotted,
  fieldName,
  formatInstant,
  formatNumber,
  prefectureName,
} from '@single-shift/words';
import { useWatch } from 'react-hook-form';
import { CategoryField } from '../../components/category-field.tsx';
import { PrefectureField } from '../../components/prefecture-field.tsx';
import { useNow } from '../../data/clock.ts';
import { sendPromotion, usePromotions, useReach } from '../../data/promotions.ts';
import { useMay } from '../../data/session.ts';
import { COMMON, PAGES } from '../../i18n/common.ts';
import { useLanguage } from '../../i18n/language.ts';
import { FormDialog } from '../../ui/form-dialog.tsx';
import { LongTextField, TextField } from '../../ui/inputs.tsx';
import { Page, Section, TwoLines } from '../../ui/page.tsx';
import { PagedTable } from '../../ui/paged-table.tsx';
import { QueryView } from '../../ui/query-view.tsx';
import { Callout, Tag } from '../../ui/tag.tsx';

const TEXT = {
  write: { ja: 'お知らせを書く', en: 'Write a promotion' },
  send: { ja: '送信する', en: 'Send' },
  all: { ja: 'すべて', en: 'All' },
  reach: (count: number) => ({
    ja: `受信を希望している${formatNumber(count)}名に届きます。21時〜8時の送信は、朝まで待ちます。`,
    en: `Reaches ${formatNumber(count)} who opted in. Sent between 21:00 and 08:00, it waits for the morning.`,
  }),
  audience: { ja: '対象', en: 'Aimed at' },
  delivered: { ja: '配信数', en: 'Delivered' },
  sent: { ja: '配信済み', en: 'Sent' },
  sending: { ja: '配信中', en: 'Sending' },
  waiting: { ja: '8時に配信', en: 'Waits until 08:00' },
  none: { ja: '送信したお知らせはありません。', en: 'Nothing has been sent yet.' },
};

function PromotionFields() {
  const { t } = useLanguage();
  const [prefecture, category] = useWatch<Audience, ['prefecture', 'category']>({
    name: ['prefecture', 'category'],
  });
  const reach = useReach({ prefecture, category });
  return (
    <>
      <TextField name="title" data-autofocus />
      <LongTextField name="body" />
      <SimpleGrid cols={2}>
        <PrefectureField blank={t(TEXT.all)} />
        <CategoryField blank={t(TEXT.all)} />
      </SimpleGrid>
      <QueryView query={reach}>
        {({ workers }) => <Callout tone="info">{t(TEXT.reach(workers))}</Callout>}
      </QueryView>
    </>
  );
}

export function PromotionsPage() {
  const { t, language } = useLanguage();
  const unfinished = isQuietHour(useNow()) ? TEXT.waiting : TEXT.sending;
  const write = useMay()('coordinator') && (
    <FormDialog
      label={t(TEXT.write)}
      action={t(TEXT.send)}
      button={{}}
      schema={promotionForm}
      defaults={{}}
      send={sendPromotion}
    >
      <PromotionFields />
    </FormDialog>
  );
  return (
    <Page title={t(PAGES.promotions)} actions={write}>
      <Section>
        <PagedTable
          list={usePromotions()}
          empty={t(TEXT.none)}
          keyOf={({ id }) => id}
          columns={[
            {
              header: fieldName('title', language),
              cell: ({ title, body }) => (
                <TwoLines under={body}>
                  <b>{title}</b>
                </TwoLines>
              ),
            },
            {
              header: t(TEXT.audience),
              cell: ({ prefecture, category }) =>
                dotted(
                  prefecture && prefectureName(prefecture, language),
                  category && t(CATEGORY_LABELS[category]),
                ) || t(TEXT.all),
            },
            {
              header: t(TEXT.delivered),
              kind: 'figure',
              cell: ({ delivered }) => formatNumber(delivered),
            },
            {
              header: t(COMMON.status),
              cell: ({ finishedAt, createdAt }) => (
                <TwoLines under={formatInstant(createdAt, language)}>
                  <Tag tone={finishedAt ? 'good' : 'notice'}>
                    {t(finishedAt ? TEXT.sent : unfinished)}
                  </Tag>
                </TwoLines>
              ),
            },
          ]}
        />
      </Section>
    </Page>
  );
}
