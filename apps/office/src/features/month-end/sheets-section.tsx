import { Button, Group } from '@mantine/core';
import {
  LEDGER_SEXES,
  type LedgerSex,
  MONTHLY_SHEETS,
  type MonthlySheet,
} from '@single-shift/rules';
import { type Bilingual, GENDER_LABELS } from '@single-shift/words';
import { DownloadIcon } from 'lucide-react';
import { useState } from 'react';
import { recordSex, sheetAddress, useWithoutSex } from '../../data/month-end.ts';
import { COMMON } from '../../i18n/common.ts';
import { useLanguage } from '../../i18n/language.ts';
import { ActionButton } from '../../ui/action-button.tsx';
import { TextLink } from '../../ui/links.tsx';
import { Section } from '../../ui/page.tsx';
import { PagedTable } from '../../ui/paged-table.tsx';
import { Callout } from '../../ui/tag.tsx';

const SHEET_LABELS: Record<MonthlySheet, Bilingual> = {
  'wage-ledger': { ja: '賃金台帳', en: 'Wage ledger' },
  attendance: { ja: '勤怠', en: 'Attendance' },
  tax: { ja: '源泉所得税（この月の支払分）', en: 'Tax withheld from payments this month' },
  venues: { ja: '会場別の合計', en: 'Totals by venue' },
};

const TEXT = {
  title: { ja: '帳票（CSV）', en: 'Records, as CSV' },
  sex: {
    ja: '賃金台帳には性別の記載が必要です。次の方は未記入です。',
    en: 'The wage ledger must state sex, and cannot yet for these workers.',
  },
};

interface Listed {
  id: string;
  name: string;
  sex?: LedgerSex;
}

export function SheetsSection({ month }: { month: string }) {
  const { t, language } = useLanguage();
  const withoutSex = useWithoutSex(month);
  // Those just recorded stay listed, so that a slip of the finger can be put right.
  const [recorded, setRecorded] = useState<Record<string, Listed>>({});
  const listed = [
    ...Object.values(recorded),
    ...withoutSex.items.filter(({ id }) => !recorded[id]),
  ].toSorted((a, b) => b.id.localeCompare(a.id));

  async function record(worker: Listed, sex: LedgerSex): Promise<void> {
    await recordSex(worker.id, sex);
    setRecorded((others) => ({ ...others, [worker.id]: { ...worker, sex } }));
  }
  const sexButtons = (worker: Listed) => (
    <Group gap={6}>
      {LEDGER_SEXES.map((sex) => (
        <ActionButton
          key={sex}
          variant={sex === worker.sex ? 'filled' : 'default'}
          aria-pressed={sex === worker.sex}
          run={() => record(worker, sex)}
        >
          {t(GENDER_LABELS[sex])}
        </ActionButton>
      ))}
    </Group>
  );
  return (
    <Section title={t(TEXT.title)}>
      <Group gap="xs">
        {MONTHLY_SHEETS.map((sheet) => (
          <Button
            key={sheet}
            variant="default"
            component="a"
            href={sheetAddress(month, sheet, language)}
            download
            leftSection={<DownloadIcon size={16} />}
          >
            {t(SHEET_LABELS[sheet])}
          </Button>
        ))}
      </Group>
      {listed.length > 0 && (
        <>
          {withoutSex.items.length > 0 && <Callout tone="notice">{t(TEXT.sex)}</Callout>}
          <PagedTable
            list={{ ...withoutSex, items: listed }}
            empty=""
            keyOf={({ id }) => id}
            columns={[
              {
                header: t(COMMON.worker),
                cell: ({ id, name }) => (
                  <TextLink to="/workers/$id" params={{ id }}>
                    {name}
                  </TextLink>
                ),
              },
              { header: t(COMMON.actions), kind: 'actions', cell: sexButtons },
            ]}
          />
        </>
      )}
    </Section>
  );
}
