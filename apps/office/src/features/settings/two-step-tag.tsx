import { useLanguage } from '../../i18n/language.ts';
import { Tag } from '../../ui/tag.tsx';

export const TWO_STEP = { ja: '2段階認証', en: 'Two-step sign-in' };

const ON = { ja: '設定済み', en: 'On' };
const OFF = { ja: '未設定', en: 'Not set up' };

export function TwoStepTag({ isOn }: { isOn: boolean }) {
  const { t } = useLanguage();
  return <Tag tone={isOn ? 'good' : 'notice'}>{t(isOn ? ON : OFF)}</Tag>;
}
