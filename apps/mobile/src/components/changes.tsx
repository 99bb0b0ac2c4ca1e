import type { TermChange } from '@single-shift/api-client';
import { describeTermChange } from '@single-shift/words';
import { useLanguage } from '../i18n/language';
import { Callout } from '../ui/callout';
import { Text } from '../ui/text';

const CHANGED = {
  ja: '確定後に内容が変わりました。',
  en: 'This shift changed after you were confirmed.',
};

export function Changes({ changes }: { changes: TermChange[] }) {
  const { t, language } = useLanguage();
  if (changes.length === 0) return null;
  return (
    <Callout tone="notice" text={t(CHANGED)}>
      {changes.map((change) => {
        const { name, from, to } = describeTermChange(change, language);
        return (
          <Text key={change.field}>
            {`${name}: `}
            <Text style={{ textDecorationLine: 'line-through' }}>{from}</Text>
            {' → '}
            <Text bold>{to}</Text>
          </Text>
        );
      })}
    </Callout>
  );
}
