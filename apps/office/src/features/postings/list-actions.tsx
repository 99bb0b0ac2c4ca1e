import { CalendarDaysIcon, ListIcon, UploadIcon } from 'lucide-react';
import { NewPostingButton } from '../../components/new-posting-button.tsx';
import { useMay } from '../../data/session.ts';
import { useLanguage } from '../../i18n/language.ts';
import { ButtonLink } from '../../ui/links.tsx';

const IMPORT = { ja: '取り込む', en: 'Import' };

const OTHER_VIEWS = {
  list: { to: '/postings/week', Icon: CalendarDaysIcon, label: { ja: '週で見る', en: 'Week' } },
  week: { to: '/postings', Icon: ListIcon, label: { ja: '一覧で見る', en: 'List' } },
} as const;

export function ListActions({ showing }: { showing: keyof typeof OTHER_VIEWS }) {
  const { t } = useLanguage();
  const may = useMay();
  const { to, Icon, label } = OTHER_VIEWS[showing];
  return (
    <>
      <ButtonLink variant="default" to={to} leftSection={<Icon size={16} />}>
        {t(label)}
      </ButtonLink>
      {may('coordinator') && (
        <ButtonLink variant="default" to="/postings/import" leftSection={<UploadIcon size={16} />}>
          {t(IMPORT)}
        </ButtonLink>
      )}
      <NewPostingButton />
    </>
  );
}
