import type { PostingImport } from '@single-shift/api-client';
import {
  AUTO_CONFIRM_LABELS,
  CATEGORY_LABELS,
  dotted,
  fieldName,
  formatDuration,
  formatFullDay,
  formatHours,
  formatInstant,
  formatWeekday,
  formatYen,
} from '@single-shift/words';
import { POSTING_FLAGS } from '../../components/posting-flags.ts';
import { COMMON } from '../../i18n/common.ts';
import { useLanguage } from '../../i18n/language.ts';
import { TextLink } from '../../ui/links.tsx';
import { TwoLines } from '../../ui/page.tsx';
import { LongTable } from '../../ui/paged-table.tsx';
import { Tag } from '../../ui/tag.tsx';

type Row = PostingImport['rows'][number];

const TEXT = {
  row: { ja: '行', en: 'Row' },
  rowNumber: (row: number) => ({ ja: `${row}行目`, en: `Row ${row}` }),
  column: { ja: '列', en: 'Column' },
  value: { ja: 'セルの内容', en: 'Cell' },
  problem: { ja: 'エラー', en: 'Error' },
  slots: { ja: '人数', en: 'Slots' },
  isNew: { ja: '新規', en: 'New' },
  isThere: { ja: '登録済み', en: 'Already there' },
  differs: (names: string[]) => ({
    ja: `${names.join('、')}が異なります（更新しません）`,
    en: `Differs, and stays as it is: ${names.join(', ')}`,
  }),
};

function RowNumber({ row }: { row: number }) {
  const { t } = useLanguage();
  return <span style={{ whiteSpace: 'nowrap' }}>{t(TEXT.rowNumber(row))}</span>;
}

export function ErrorTable({ errors }: Pick<PostingImport, 'errors'>) {
  const { t } = useLanguage();
  return (
    <LongTable
      items={errors}
      keyOf={({ row, field, code }) => `${row} ${field} ${code}`}
      columns={[
        { header: t(TEXT.row), cell: ({ row }) => <RowNumber row={row} /> },
        { header: t(TEXT.column), cell: ({ column }) => column && <b>{column}</b> },
        { header: t(TEXT.value), cell: ({ value }) => value },
        { header: t(TEXT.problem), cell: ({ message }) => message },
      ]}
    />
  );
}

function Standing({ row: { id, differences } }: { row: Row }) {
  const { t, language } = useLanguage();
  if (!id) return <Tag tone="good">{t(TEXT.isNew)}</Tag>;
  const names = differences.map((field) => fieldName(field, language));
  return (
    <TwoLines under={names.length > 0 && t(TEXT.differs(names))}>
      <TextLink to="/postings/$id" params={{ id }} target="_blank">
        {t(TEXT.isThere)}
      </TextLink>
    </TwoLines>
  );
}

export function RowTable({ rows }: Pick<PostingImport, 'rows'>) {
  const { t, language } = useLanguage();
  const named = (field: string, value: string) => `${fieldName(field, language)} ${value}`;
  const job = (row: Row) => (
    <TwoLines
      under={dotted(
        row.venueName,
        row.eventName,
        t(CATEGORY_LABELS[row.category]),
        ...POSTING_FLAGS.map((flag) => row[flag] && fieldName(flag, language)),
        row.autoConfirm !== 'off' && named('autoConfirm', t(AUTO_CONFIRM_LABELS[row.autoConfirm])),
      )}
    >
      <b>{row.title}</b>
    </TwoLines>
  );
  const time = (row: Row) => (
    <TwoLines
      under={dotted(
        named('breakMinutes', formatDuration(row.breakMinutes, language)),
        named('deadline', formatInstant(row.deadline, language)),
      )}
    >
      {`${formatFullDay(row.date, language)} (${formatWeekday(row.date, language)}) ${formatHours(row, language)}`}
    </TwoLines>
  );
  const pay = ({ hourlyYen, dailyWageYen, transportYen }: Row) => (
    <TwoLines under={named('transportYen', formatYen(transportYen))}>
      {named(dailyWageYen ? 'dailyWageYen' : 'hourlyYen', formatYen(dailyWageYen ?? hourlyYen))}
    </TwoLines>
  );
  return (
    <LongTable
      items={rows}
      keyOf={({ row }) => String(row)}
      columns={[
        { header: t(TEXT.row), cell: ({ row }) => <RowNumber row={row} /> },
        { header: t(COMMON.shift), cell: job },
        { header: t(COMMON.when), cell: time },
        { header: t(COMMON.pay), kind: 'figure', cell: pay },
        { header: t(TEXT.slots), kind: 'figure', cell: ({ slots }) => <b>{slots}</b> },
        { header: t(COMMON.status), cell: (row) => <Standing row={row} /> },
      ]}
    />
  );
}
