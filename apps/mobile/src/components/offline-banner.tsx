import { MINUTE_MS } from '@single-shift/rules';
import { formatDuration } from '@single-shift/words';
import { View } from 'react-native';
import { useDeviceTime } from '../data/clock';
import { useIsOnline } from '../data/connection';
import { useLanguage } from '../i18n/language';
import { Callout } from '../ui/callout';
import { WifiOffIcon } from '../ui/icons';
import { COLUMN, space } from '../ui/theme';

const TEXT = {
  offline: { ja: 'オフラインです。', en: 'You are offline.' },
  unreachable: { ja: '最新の情報を取得できません。', en: 'The latest could not be loaded.' },
  age: (age: string) => ({
    ja: `${age}前に保存した内容です。`,
    en: ` Showing what was saved ${age} ago.`,
  }),
};

export interface Freshness {
  dataUpdatedAt: number;
  isRefetchError: boolean;
}

export function OfflineBanner({ source }: { source?: Freshness }) {
  const { t, language } = useLanguage();
  const isOnline = useIsOnline();
  const now = useDeviceTime();
  if (isOnline && !source?.isRefetchError) return null;

  const minutes =
    source?.dataUpdatedAt && Math.max(1, Math.round((now - source.dataUpdatedAt) / MINUTE_MS));
  const age = minutes ? t(TEXT.age(formatDuration(minutes, language))) : '';
  return (
    <View role="status" style={[COLUMN, { paddingHorizontal: space.lg, paddingBottom: space.sm }]}>
      <Callout
        tone="notice"
        icon={WifiOffIcon}
        text={t(isOnline ? TEXT.unreachable : TEXT.offline) + age}
      />
    </View>
  );
}
