import type { YearlyStatement } from '@single-shift/api-client';
import type { Language } from '@single-shift/rules';
import { formatYen, html, printablePage, SHEET_COLUMN_LABELS } from '@single-shift/words';
import { QueryView } from '../../components/query-view';
import { Screen } from '../../components/screen';
import { useStatements } from '../../data/pay';
import { printPage } from '../../device/documents';
import { COMMON } from '../../i18n/common';
import { useLanguage } from '../../i18n/language';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { FileTextIcon, PrinterIcon } from '../../ui/icons';
import { Placeholder } from '../../ui/placeholder';
import { Detail, FigureRow } from '../../ui/rows';
import { Text } from '../../ui/text';

export const STATEMENTS = { ja: '年間の給与と税', en: 'Yearly statements' };

const TEXT = {
  title: (year: number) => ({
    ja: `${year}年分 給与・源泉徴収の明細`,
    en: `Pay and tax withheld in ${year}`,
  }),
  note: {
    ja: '1月1日から12月31日までに支払われた分です。非課税の交通費は含みません。源泉徴収票ではありません。',
    en: 'What was paid from 1 January to 31 December. Transport is not taxed, and is left out. This is not the statutory withholding slip.',
  },
  none: { ja: '支払い済みの給与はまだありません', en: 'Nothing has been paid yet' },
};

function statementPage(statement: YearlyStatement, language: Language): string {
  const { year, workerName, employerName, workDays, taxableYen, taxYen } = statement;
  const values = {
    workerName,
    employerName,
    workDays,
    taxableYen: formatYen(taxableYen),
    taxYen: formatYen(taxYen),
  };
  const rows = (['workerName', 'employerName', 'workDays', 'taxableYen', 'taxYen'] as const).map(
    (column) =>
      html`<tr>
        <th>${SHEET_COLUMN_LABELS[column].ja} ${SHEET_COLUMN_LABELS[column].en}</th>
        <td>${values[column]}</td>
      </tr>`,
  );
  return printablePage(
    TEXT.title(year)[language],
    language,
    html`<table>
        ${rows}
      </table>
      <p>${TEXT.note[language]}</p>`,
  );
}

function StatementCard({ statement }: { statement: YearlyStatement }) {
  const { t, language } = useLanguage();
  return (
    <Card>
      <Detail label={t(TEXT.title(statement.year))} value={statement.employerName} />
      <FigureRow
        total
        label={t(SHEET_COLUMN_LABELS.taxableYen)}
        value={formatYen(statement.taxableYen)}
      />
      <FigureRow label={t(SHEET_COLUMN_LABELS.taxYen)} value={formatYen(statement.taxYen)} />
      <Button
        kind="secondary"
        icon={PrinterIcon}
        label={t(COMMON.print)}
        onPress={() => printPage(statementPage(statement, language))}
      />
    </Card>
  );
}

export function StatementsScreen() {
  const { t } = useLanguage();
  const query = useStatements();
  return (
    <Screen title={t(STATEMENTS)} source={query}>
      <Text quiet>{t(TEXT.note)}</Text>
      <QueryView query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <Placeholder icon={FileTextIcon} title={t(TEXT.none)} />
          ) : (
            items.map((statement) => (
              <StatementCard key={statement.year + statement.employerName} statement={statement} />
            ))
          )
        }
      </QueryView>
    </Screen>
  );
}
