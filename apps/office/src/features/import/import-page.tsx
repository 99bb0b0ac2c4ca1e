import { Button, Text } from '@mantine/core';
import { IMPORT_LIMITS, REQUIRED_IMPORT_FIELDS } from '@single-shift/rules';
import { describeInputError, formatNumber, importHeader } from '@single-shift/words';
import { DownloadIcon } from 'lucide-react';
import { useState } from 'react';
import { newIdempotencyKey } from '../../data/api.ts';
import { importTemplateUrl, type Upload } from '../../data/bulk-posting.ts';
import { PAGES } from '../../i18n/common.ts';
import { useLanguage } from '../../i18n/language.ts';
import { FileDrop } from '../../ui/file-drop.tsx';
import { Page, Section } from '../../ui/page.tsx';
import { Callout } from '../../ui/tag.tsx';
import { Preview } from './preview.tsx';

const { megabytes } = IMPORT_LIMITS;
const MOST_BYTES = megabytes * 1024 * 1024;
const MOST_ROWS = formatNumber(IMPORT_LIMITS.rows);

const TEXT = {
  title: { ja: '求人を取り込む', en: 'Import postings' },
  template: { ja: 'ひな形をダウンロード', en: 'Download the template' },
  choose: {
    ja: 'CSVかExcelのファイルを選ぶ（ドロップもできます）',
    en: 'Choose or drop a CSV or Excel file',
  },
  again: { ja: '直したファイルや別のファイルを選ぶ', en: 'Choose the mended file, or another' },
  limits: {
    ja: `${megabytes} MB、${MOST_ROWS}行まで`,
    en: `Up to ${megabytes} MB and ${MOST_ROWS} rows`,
  },
  needs: (headers: string[]) => ({
    ja: `必要な列：${headers.join('、')}。保存する前に内容を確認できます。登録済みの求人が二重になることはありません。`,
    en: `It needs these columns: ${headers.join(', ')}. You see how it reads before anything is saved, and a posting that is already there is never made twice.`,
  }),
};

export function ImportPage() {
  const { t, language } = useLanguage();
  const [upload, setUpload] = useState<Upload>();
  const isTooLarge = upload && upload.file.size > MOST_BYTES;

  async function pick(picked: File): Promise<void> {
    // A copy, so that what is published is what was previewed, even if the file is saved again.
    const bytes = await picked.slice(0, MOST_BYTES + 1).arrayBuffer();
    setUpload({ file: new File([bytes], picked.name), key: newIdempotencyKey() });
  }
  const template = (
    <Button
      component="a"
      variant="default"
      href={importTemplateUrl(language)}
      leftSection={<DownloadIcon size={16} />}
    >
      {t(TEXT.template)}
    </Button>
  );
  return (
    <Page title={t(TEXT.title)} above={t(PAGES.postings)} actions={template}>
      <Section>
        <FileDrop
          label={upload?.file.name ?? t(TEXT.choose)}
          note={t(upload ? TEXT.again : TEXT.limits)}
          accept=".csv,.tsv,.txt,.xlsx,.xlsm"
          onPick={pick}
        />
        {!upload && (
          <Text size="sm" c="dimmed">
            {t(TEXT.needs(REQUIRED_IMPORT_FIELDS.map((field) => importHeader(field, language))))}
          </Text>
        )}
      </Section>
      {isTooLarge && (
        <Callout tone="bad">
          {describeInputError({ field: 'file', code: 'file_too_large', megabytes }, language)}
        </Callout>
      )}
      {upload && !isTooLarge && <Preview key={upload.key} upload={upload} />}
    </Page>
  );
}
