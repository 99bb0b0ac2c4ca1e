import type { Application } from '@single-shift/api-client';
import { WORK_DOCUMENT_LABELS } from '@single-shift/words';
import { useLanguage } from '../i18n/language';
import { Callout } from '../ui/callout';
import { FileTextIcon } from '../ui/icons';
import { Text } from '../ui/text';

const WILL_ASK = {
  ja: '確定の前に、事務局が次の書類を確認します。',
  en: 'Before it confirms, the agency will ask to see:',
};

const HOW = {
  ja: '原本を用意してください。見せ方は、メッセージで事務局に相談できます。',
  en: 'Have the originals ready. You can message the agency about how to show them.',
};

export function DocumentsNote({ application: { documentsNeeded } }: { application: Application }) {
  const { t } = useLanguage();
  if (documentsNeeded.length === 0) return null;
  return (
    <Callout icon={FileTextIcon} text={t(WILL_ASK)}>
      {documentsNeeded.map((document) => (
        <Text key={document} bold>
          {t(WORK_DOCUMENT_LABELS[document])}
        </Text>
      ))}
      <Text size="small">{t(HOW)}</Text>
    </Callout>
  );
}
