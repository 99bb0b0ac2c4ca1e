import { Group, Text } from '@mantine/core';
import { dayOf, type MinimumWage, minimumWageForm } from '@single-shift/rules';
import { formatFullDay, formatYen, prefectureName } from '@single-shift/words';
import type { ReactNode } from 'react';
import { PrefectureField } from '../../components/prefecture-field.tsx';
import { useNow } from '../../data/clock.ts';
import { removeMinimumWage, saveMinimumWage } from '../../data/rates.ts';
import { useMay } from '../../data/session.ts';
import { COMMON } from '../../i18n/common.ts';
import { useLanguage } from '../../i18n/language.ts';
import { ConfirmDialog, FormDialog } from '../../ui/form-dialog.tsx';
import { NumberField, TextField } from '../../ui/inputs.tsx';
import { Facts, Section } from '../../ui/page.tsx';
import { Tag } from '../../ui/tag.tsx';

const TEXT = {
  title: { ja: '最低賃金', en: 'Minimum wages' },
  add: { ja: '最低賃金を追加', en: 'Add a minimum wage' },
  note: {
    ja: '厚生労働省の「地域別最低賃金」で確認してください。同じ都道府県・適用日は上書きされます。承認済みの給与も引き上げられます。',
    en: "Check it against the labour ministry's own list. The same prefecture and date is replaced. Pay already approved is topped up.",
  },
  from: (day: string) => ({ ja: `${day}から`, en: `from ${day}` }),
  coming: { ja: '予定', en: 'Coming' },
  remove: { ja: '削除', en: 'Remove' },
};

export function MinimumWages({ wages }: { wages: MinimumWage[] }) {
  const { t, language } = useLanguage();
  const isAdmin = useMay()('admin');
  const today = dayOf(useNow());
  const add = isAdmin && (
    <FormDialog
      label={t(TEXT.add)}
      action={t(COMMON.save)}
      schema={minimumWageForm}
      defaults={{}}
      send={saveMinimumWage}
    >
      <PrefectureField />
      <TextField name="effectiveFrom" type="date" />
      <NumberField name="hourlyYen" leftSection="¥" description={t(TEXT.note)} />
    </FormDialog>
  );

  function line(wage: MinimumWage, isInForce: boolean) {
    const words = `${formatYen(wage.hourlyYen)} ${t(TEXT.from(formatFullDay(wage.effectiveFrom, language)))}`;
    const isComing = wage.effectiveFrom > today;
    return (
      <Group key={wage.effectiveFrom} gap={6}>
        <Text size="sm" fw={isInForce ? 700 : undefined}>
          {words}
        </Text>
        {isComing && <Tag tone="notice">{t(TEXT.coming)}</Tag>}
        {isComing && isAdmin && (
          <ConfirmDialog
            label={t(TEXT.remove)}
            title={prefectureName(wage.prefecture, language)}
            run={() => removeMinimumWage(wage)}
          >
            <Text>{words}</Text>
          </ConfirmDialog>
        )}
      </Group>
    );
  }

  const facts = [...Map.groupBy(wages, (wage) => wage.prefecture)].map(
    ([prefecture, own]): [string, ReactNode] => {
      const inForce = own.find((wage) => wage.effectiveFrom <= today);
      return [
        prefectureName(prefecture, language),
        own.map((wage) => line(wage, wage === inForce)),
      ];
    },
  );
  return (
    <Section title={t(TEXT.title)} actions={add}>
      <Facts facts={facts} />
    </Section>
  );
}
