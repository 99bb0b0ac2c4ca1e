import { Button, NativeSelect, SimpleGrid, Text } from '@mantine/core';
import type { PostingImport } from '@single-shift/api-client';
import { IMPORT_FIELDS } from '@single-shift/rules';
import { fieldName } from '@single-shift/words';
import { useState } from 'react';
import { useLanguage } from '../../i18n/language.ts';
import { Section } from '../../ui/page.tsx';
import { chooseField } from './header-choices.ts';

const TEXT = {
  title: { ja: '列の対応', en: 'Columns' },
  change: { ja: '対応を変える', en: 'Change' },
  leaveOut: { ja: '（取り込まない）', en: '(Leave out)' },
  allRead: { ja: 'すべての列を取り込みます。', en: 'Every column is read.' },
  leftOut: (headers: string[]) => ({
    ja: `取り込まない列：${headers.join('、')}`,
    en: `Left out: ${headers.join(', ')}`,
  }),
};

export function ColumnsSection({ report: { columns, errors } }: { report: PostingImport }) {
  const { t, language } = useLanguage();
  const [isOpen, setIsOpen] = useState(errors.some(({ code }) => code.endsWith('_column')));
  const named = [...new Map(columns.map(({ header, field }) => [header, field]))].filter(
    ([header]) => header,
  );
  const leftOut = named.flatMap(([header, field]) => (field ? [] : header));
  const options = [
    { value: '', label: t(TEXT.leaveOut) },
    ...IMPORT_FIELDS.map((value) => ({ value, label: fieldName(value, language) })),
  ];
  const opener = !isOpen && (
    <Button size="xs" variant="default" onClick={() => setIsOpen(true)}>
      {t(TEXT.change)}
    </Button>
  );
  return (
    <Section title={t(TEXT.title)} actions={opener}>
      {isOpen ? (
        <SimpleGrid cols={{ base: 2, sm: 4, lg: 5 }}>
          {named.map(([header, field]) => (
            <NativeSelect
              key={header}
              label={header}
              data={options}
              defaultValue={field ?? ''}
              onChange={({ target }) => chooseField(header, target.value)}
            />
          ))}
        </SimpleGrid>
      ) : (
        <Text size="sm">{t(leftOut.length > 0 ? TEXT.leftOut(leftOut) : TEXT.allRead)}</Text>
      )}
    </Section>
  );
}
