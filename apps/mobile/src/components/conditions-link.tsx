import { CONDITIONS_TITLE } from '@single-shift/words';
import { router } from 'expo-router';
import { useLanguage } from '../i18n/language';
import { ScrollTextIcon } from '../ui/icons';
import { LinkRow } from '../ui/rows';

export function ConditionsLink({ applicationId }: { applicationId: string }) {
  const { t } = useLanguage();
  return (
    <LinkRow
      icon={ScrollTextIcon}
      label={t(CONDITIONS_TITLE)}
      onPress={() => router.push(`/conditions/${applicationId}`)}
    />
  );
}
