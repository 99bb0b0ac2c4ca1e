import { NativeSelect } from '@mantine/core';
import type { PostingImport } from '@single-shift/api-client';
import { sumOf } from '@single-shift/rules';
import { fieldName, formatNumber } from '@single-shift/words';
import { useNavigate } from '@tanstack/react-router';
import { useState } from 'react';
import { importPostings, type Upload, useImportPreview } from '../../data/bulk-posting.ts';
import { useLanguage } from '../../i18n/language.ts';
import { ActionButton, announce } from '../../ui/action-button.tsx';
import { Figures, Section } from '../../ui/page.tsx';
import { QueryView } from '../../ui/query-view.tsx';
import { Callout } from '../../ui/tag.tsx';
import { ColumnsSection } from './columns-section.tsx';
import { useHeaderChoices } from './header-choices.ts';
import { ErrorTable, RowTable } from './tables.tsx';
import { describeBatch } from '../../components/describe-batch.ts';

const TEXT = {
  fresh: { ja: '新しい求人', en: 'New postings' },
  slots: { ja: 'その募集人数', en: 'Their slots' },
  there: { ja: '登録済み', en: 'Already there' },
  errors: { ja: 'エラー', en: 'Errors' },
  mend: {
    ja: 'エラーがあるうちは、1件も取り込みません。',
    en: 'Nothing is imported while there is an error.',
  },
  nothingNew: {
    ja: 'このファイルの求人は、すべて登録済みです。',
    en: 'Every posting in this file is already there.',
  },
  rows: { ja: '読み取った内容', en: 'As read' },
  publish: (count: string) => ({ ja: `${count}件を公開する`, en: `Publish ${count}` }),
};

export function Preview({ upload }: { upload: Upload }) {
  const { t, language } = useLanguage();
  const navigate = useNavigate();
  const [sheet, setSheet] = useState<string>();
  const hints = { sheet, map: useHeaderChoices().map };
  const preview = useImportPreview(upload, hints, language);

  async function save(draft: boolean): Promise<void> {
    const { rows } = await importPostings(upload.file, { ...hints, draft });
    announce(t(describeBatch(rows)));
    const [date] = rows.flatMap((row) => (row.isNew ? row.date : [])).toSorted();
    await navigate({ to: '/postings/week', search: { date } });
  }

  function show(report: PostingImport) {
    const { sheets, rows, errors, errorCount } = report;
    const fresh = rows.filter((row) => row.isNew);
    const mustChoose = errors.some(({ code }) => code === 'several_sheets');
    const disabled = errorCount > 0 || fresh.length === 0 || preview.isPlaceholderData;
    const buttons = (
      <>
        <ActionButton size="sm" variant="default" disabled={disabled} run={() => save(true)}>
          {fieldName('draft', language)}
        </ActionButton>
        <ActionButton size="sm" disabled={disabled} run={() => save(false)}>
          {t(TEXT.publish(formatNumber(fresh.length)))}
        </ActionButton>
      </>
    );
    return (
      <>
        {sheets.length > 1 && (
          <NativeSelect
            maw={320}
            label={fieldName('sheet', language)}
            data={mustChoose ? ['', ...sheets] : sheets}
            value={sheet ?? (mustChoose ? '' : report.sheet)}
            onChange={({ target }) => setSheet(target.value)}
          />
        )}
        <Figures
          figures={[
            [t(TEXT.fresh), formatNumber(fresh.length)],
            [t(TEXT.slots), formatNumber(sumOf(fresh, (row) => row.slots))],
            [t(TEXT.there), formatNumber(rows.length - fresh.length)],
            [t(TEXT.errors), formatNumber(errorCount)],
          ]}
        />
        <ColumnsSection key={report.sheet} report={report} />
        {errorCount > 0 && (
          <Section title={t(TEXT.errors)}>
            <Callout tone="bad">{t(TEXT.mend)}</Callout>
            <ErrorTable errors={errors} />
          </Section>
        )}
        {rows.length > 0 && (
          <Section title={t(TEXT.rows)} actions={buttons}>
            {errorCount + fresh.length === 0 && <Callout tone="info">{t(TEXT.nothingNew)}</Callout>}
            <RowTable rows={rows} />
          </Section>
        )}
      </>
    );
  }
  return <QueryView query={preview}>{show}</QueryView>;
}
