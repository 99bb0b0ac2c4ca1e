import { Tabs } from 'expo-router/js-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useShowsPoints } from '../../data/points';
import { COMMON } from '../../i18n/common';
import { useLanguage } from '../../i18n/language';
import {
  CalendarCheckIcon,
  CircleUserRoundIcon,
  CoinsIcon,
  HouseIcon,
  SearchIcon,
} from '../../ui/icons';
import { useTheme } from '../../ui/theme';

const TABS = [
  { name: 'index', icon: HouseIcon, title: { ja: 'ホーム', en: 'Home' } },
  { name: 'search', icon: SearchIcon, title: COMMON.search },
  { name: 'shifts', icon: CalendarCheckIcon, title: COMMON.myShifts },
  { name: 'points', icon: CoinsIcon, title: COMMON.points },
  { name: 'me', icon: CircleUserRoundIcon, title: COMMON.me },
];

export function TabBar() {
  const { t } = useLanguage();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const showsPoints = useShowsPoints();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.quiet,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: {
          fontSize: 11,
          lineHeight: 16,
          fontWeight: '700',
          // Five Japanese characters need the tab's padding too on the narrowest phones.
          marginHorizontal: -5,
          maxWidth: '120%',
        },
        tabBarStyle: {
          height: 60 + insets.bottom,
          backgroundColor: colors.card,
          borderColor: colors.line,
        },
      }}
    >
      {TABS.map(({ name, icon: Glyph, title }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title: t(title),
            ...(name === 'points' && !showsPoints && { href: null }),
            tabBarIcon: ({ color }) => <Glyph color={color} size={24} />,
          }}
        />
      ))}
    </Tabs>
  );
}
