import type { Suggestion } from '@single-shift/api-client';
import type { SuggestionReason } from '@single-shift/rules';
import { type Bilingual, dotted } from '@single-shift/words';
import { PostingCard } from '../../components/posting-card';
import { useLanguage } from '../../i18n/language';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';

const REASONS: Record<SuggestionReason, Bilingual> = {
  featured: { ja: '注目の求人', en: 'Featured' },
  fits_free_time: { ja: '空き時間に合う', en: 'Fits your free time' },
  worked_here: { ja: '働いたことがある会場', en: 'You have worked here' },
  favourite: { ja: 'お気に入りの会場', en: 'A favourite venue' },
  nearby: { ja: '現在地から近い', en: 'Near you' },
  good_pay: { ja: '時給が高め', en: 'Pays well' },
  same_work: { ja: '経験のある仕事', en: 'Work that you know' },
  available: { ja: 'いま応募できる', en: 'Open to you now' },
};

export function SuggestionCard({ suggestion }: { suggestion: Suggestion }) {
  const { t } = useLanguage();
  const { colors } = useTheme();
  return (
    <PostingCard posting={suggestion}>
      <Text size="small" color={colors.primary}>
        {dotted(...suggestion.reasons.map((reason) => t(REASONS[reason])))}
      </Text>
    </PostingCard>
  );
}
