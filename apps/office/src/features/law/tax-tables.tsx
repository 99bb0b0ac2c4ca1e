import { Group, SimpleGrid, Spoiler, Text } from '@mantine/core';
import { dayOf, type TaxTable, taxTableForm } from '@single-shift/rules';
import { formatFullDay, formatYen } from '@single-shift/words';
import { useNow } from '../../data/clock.ts';
import { removeTaxTable, saveTaxTable } from '../../data/rates.ts';
import { useMay } from '../../data/session.ts';
import { COMMON } from '../../i18n/common.ts';
import { useLanguage } from '../../i18n/language.ts';
import { ConfirmDialog, FormDialog } from '../../ui/form-dialog.tsx';
import { LongTextField, TextField } from '../../ui/inputs.tsx';
import { Section } from '../../ui/page.tsx';

const TEXT = {
  title: { ja: '源泉徴収税額表（日額表・丙欄）', en: 'Daily tax tables (column 丙)' },
  add: { ja: '税額表を追加', en: 'Add a tax table' },
  format: {
    ja: '1行に「この金額以上・税額・超過分の税率（%）」。最新の表を入れてあります。国税庁の表に合わせて直すか、表計算ソフトから貼り付けてください。',
    en: "Each line has the pay from, the tax, and the % of the excess. This is the latest table: mend it from the tax agency's own, or paste from a spreadsheet.",
  },
  from: (day: string) => ({ ja: `${day}以降の支払`, en: `Payments from ${day}` }),
  show: { ja: 'すべて表示', en: 'Show all' },
  remove: { ja: '削除', en: 'Remove' },
};

const asText = (table: TaxTable | undefined): string =>
  (table?.bands ?? [])
    .map(({ fromYen, taxYen, excessPercent }) => `${fromYen}\t${taxYen}\t${excessPercent}`)
    .join('\n');

export function TaxTables({ tables }: { tables: TaxTable[] }) {
  const { t, language } = useLanguage();
  const isAdmin = useMay()('admin');
  const today = dayOf(useNow());
  const add = isAdmin && (
    <FormDialog
      label={t(TEXT.add)}
      action={t(COMMON.save)}
      schema={taxTableForm}
      defaults={{ bands: asText(tables[0]) }}
      send={saveTaxTable}
    >
      <TextField name="effectiveFrom" type="date" />
      <LongTextField name="bands" description={t(TEXT.format)} />
    </FormDialog>
  );
  return (
    <Section title={t(TEXT.title)} actions={add}>
      {tables.map(({ effectiveFrom, bands }) => {
        const heading = t(TEXT.from(formatFullDay(effectiveFrom, language)));
        return (
          <div key={effectiveFrom}>
            <Group gap="xs">
              <Text fw={700}>{heading}</Text>
              {isAdmin && effectiveFrom >= today && (
                <ConfirmDialog label={t(TEXT.remove)} run={() => removeTaxTable(effectiveFrom)}>
                  <Text>{heading}</Text>
                </ConfirmDialog>
              )}
            </Group>
            <Spoiler maxHeight={44} showLabel={t(TEXT.show)} hideLabel={t(COMMON.close)}>
              <SimpleGrid cols={{ base: 2, md: 5 }} verticalSpacing={2} fz="sm">
                {bands.map(({ fromYen, taxYen, excessPercent }) => (
                  <span key={fromYen}>
                    {`${formatYen(fromYen)}〜 `}
                    <b>{formatYen(taxYen) + (excessPercent > 0 ? ` + ${excessPercent}%` : '')}</b>
                  </span>
                ))}
              </SimpleGrid>
            </Spoiler>
          </div>
        );
      })}
    </Section>
  );
}
