import { PlusIcon } from 'lucide-react';
import { useMay } from '../data/session.ts';
import { useLanguage } from '../i18n/language.ts';
import { ButtonLink } from '../ui/links.tsx';

export const NEW_POSTING = { ja: '求人を作る', en: 'New posting' };

export function NewPostingButton() {
  const { t } = useLanguage();
  if (!useMay()('coordinator')) return null;
  return (
    <ButtonLink to="/postings/new" leftSection={<PlusIcon size={16} />}>
      {t(NEW_POSTING)}
    </ButtonLink>
  );
}
