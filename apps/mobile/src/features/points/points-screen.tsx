import { dotted, formatInstant, formatNumber, POINT_SOURCE_LABELS } from '@single-shift/words';
import { PagedList } from '../../components/paged-list';
import { Screen } from '../../components/screen';
import { usePoints } from '../../data/points';
import { COMMON } from '../../i18n/common';
import { useLanguage } from '../../i18n/language';
import { Card } from '../../ui/card';
import { CoinsIcon } from '../../ui/icons';
import { Placeholder } from '../../ui/placeholder';
import { FigureRow } from '../../ui/rows';
import { Heading, Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';

const TEXT = {
  balance: { ja: 'ポイント残高', en: 'Balance' },
  history: { ja: '履歴', en: 'History' },
  none: { ja: 'ポイントの履歴はまだありません', en: 'No points yet' },
};

export function PointsScreen() {
  const { t, language } = useLanguage();
  const { onHero, quietOnHero } = useTheme().colors;
  const points = usePoints();
  const balance = points.data?.pages[0]?.balance;
  const header = balance !== undefined && (
    <>
      <Card hero>
        <Text color={quietOnHero}>{t(TEXT.balance)}</Text>
        <Text size="display" color={onHero}>{`${formatNumber(balance)} pt`}</Text>
      </Card>
      <Heading>{t(TEXT.history)}</Heading>
    </>
  );
  return (
    <Screen root list title={t(COMMON.points)} source={points}>
      <PagedList
        query={points}
        keyOf={(entry) => entry.id}
        header={header}
        empty={<Placeholder icon={CoinsIcon} title={t(TEXT.none)} />}
      >
        {({ source, delta, reason, createdAt }) => (
          <Card>
            <FigureRow
              total
              label={t(POINT_SOURCE_LABELS[source])}
              value={`${delta > 0 ? '+' : '−'}${formatNumber(Math.abs(delta))}`}
            />
            <Text size="small" quiet>
              {dotted(formatInstant(createdAt, language), reason)}
            </Text>
          </Card>
        )}
      </PagedList>
    </Screen>
  );
}
