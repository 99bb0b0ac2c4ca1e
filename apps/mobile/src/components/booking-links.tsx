import { CONDITIONS_TITLE } from '@single-shift/words';
import { router } from 'expo-router';
import { COMMON } from '../i18n/common';
import { useLanguage } from '../i18n/language';
import { MessageCircleIcon, ScrollTextIcon } from '../ui/icons';
import { LinkRow } from '../ui/rows';
import { Tag } from '../ui/tag';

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

export function MessagesLink({
  applicationId,
  unread = 0,
}: {
  applicationId: string;
  unread?: number;
}) {
  const { t } = useLanguage();
  return (
    <LinkRow
      icon={MessageCircleIcon}
      label={t(COMMON.messages)}
      onPress={() => router.push(`/messages/${applicationId}`)}
    >
      {unread > 0 && (
        <Tag tone="notice" label={t({ ja: `未読${unread}件`, en: `${unread} unread` })} />
      )}
    </LinkRow>
  );
}
