import { formatNumber } from '@single-shift/words';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useInbox } from '../../data/notifications';
import { usePoints, useShowsPoints } from '../../data/points';
import { useLanguage } from '../../i18n/language';
import { IconButton } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { BellIcon, CoinsIcon } from '../../ui/icons';
import { radius, useTheme } from '../../ui/theme';

const TEXT = {
  points: (balance: number) => ({ ja: `${balance}ポイント`, en: `${balance} points` }),
  inbox: (unread: number) => ({
    ja: `お知らせ（未読${unread}件）`,
    en: `Notifications, ${unread} unread`,
  }),
};

export function HeaderActions() {
  const { t } = useLanguage();
  const { colors } = useTheme();
  const balance = usePoints().data?.pages[0]?.balance;
  const showsPoints = useShowsPoints();
  const unread = useInbox().data?.pages[0]?.unreadCount ?? 0;
  return (
    <>
      {showsPoints && balance !== undefined && (
        <Chip
          icon={CoinsIcon}
          label={formatNumber(balance)}
          accessibleName={t(TEXT.points(balance))}
          onPress={() => router.navigate('/points')}
        />
      )}
      <View>
        <IconButton
          icon={BellIcon}
          label={t(TEXT.inbox(unread))}
          onPress={() => router.push('/notifications')}
        />
        {unread > 0 && <View style={[styles.dot, { backgroundColor: colors.bad.text }]} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    top: 7,
    right: 7,
    width: 10,
    height: 10,
    borderRadius: radius.pill,
    pointerEvents: 'none',
  },
});
