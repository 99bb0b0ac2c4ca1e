import { useAgency } from '../../data/agency.ts';
import { PAGES } from '../../i18n/common.ts';
import { useLanguage } from '../../i18n/language.ts';
import { Page } from '../../ui/page.tsx';
import { Callout } from '../../ui/tag.tsx';
import { Exchanges } from './exchanges.tsx';
import { Quizzes } from './quizzes.tsx';
import { Videos } from './videos.tsx';

const OFF = {
  ja: 'ポイントは「設定」でオフになっています。獲得も新しい交換もできません。',
  en: 'Points are switched off in Settings. Nobody can earn or exchange them.',
};

export function PointsPage() {
  const { t } = useLanguage();
  const isOff = useAgency().data?.pointsEnabled === false;
  return (
    <Page title={t(PAGES.points)}>
      {isOff && <Callout tone="notice">{t(OFF)}</Callout>}
      <Exchanges />
      <Videos />
      <Quizzes />
    </Page>
  );
}
