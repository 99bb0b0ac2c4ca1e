import { Group } from '@mantine/core';
import type { Breach } from '@single-shift/rules';
import { describeBreach } from '@single-shift/words';
import { useLanguage } from '../i18n/language.ts';
import { Tag } from '../ui/tag.tsx';

export function BreachTags({ breaches }: { breaches: Breach[] }) {
  const { t } = useLanguage();
  return (
    <Group gap={4}>
      {breaches.map((breach) => (
        <Tag key={breach} tone="bad">
          {t(describeBreach(breach))}
        </Tag>
      ))}
    </Group>
  );
}
