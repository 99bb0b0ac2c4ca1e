import { formatYen } from '@single-shift/words';
import { router } from 'expo-router';
import { useEarningsSummary } from '../../data/pay';
import { useLanguage } from '../../i18n/language';
import { Card } from '../../ui/card';
import { ChevronRightIcon, WalletIcon } from '../../ui/icons';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { COMMON } from '../../i18n/common';

export function AvailablePay() {
  const { t } = useLanguage();
  const { colors } = useTheme();
  const netYen = useEarningsSummary().data?.today.netYen ?? 0;
  if (netYen <= 0) return null;
  return (
    <Card onPress={() => router.push('/earnings')}>
      <Row gap="md">
        <WalletIcon color={colors.good.text} size={24} />
        <Column gap="none" fill>
          <Text size="small" quiet>
            {t(COMMON.availableToday)}
          </Text>
          <Text size="title">{formatYen(netYen)}</Text>
        </Column>
        <ChevronRightIcon color={colors.quiet} size={18} />
      </Row>
    </Card>
  );
}
