import type { EarningsSummary } from '@single-shift/api-client';
import { sumOf } from '@single-shift/rules';
import { formatMonth, formatYen } from '@single-shift/words';
import { useState } from 'react';
import { View } from 'react-native';
import { useLanguage } from '../../i18n/language';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { Tappable } from '../../ui/tappable';
import { Text } from '../../ui/text';
import { radius, space, useTheme } from '../../ui/theme';

const TALLEST_BAR = 72;
const TITLE = { ja: '過去6か月', en: 'Last six months' };

export function MonthChart({ months }: Pick<EarningsSummary, 'months'>) {
  const { t, language } = useLanguage();
  const { colors } = useTheme();
  const [tapped, setTapped] = useState<string>();
  const shown = months.find(({ month }) => month === tapped) ?? months.at(-1);
  const best = Math.max(...months.map(({ yen }) => yen));
  if (best <= 0) return null;

  const figureOf = ({ month, yen }: (typeof months)[number]) =>
    `${formatMonth(month, language)} ${formatYen(yen)}`;
  return (
    <Card>
      <Row spread wrap>
        <Text bold>{`${t(TITLE)} ${formatYen(sumOf(months, ({ yen }) => yen))}`}</Text>
        <Text size="small" quiet>
          {shown && figureOf(shown)}
        </Text>
      </Row>
      <Row gap="xs" style={{ alignItems: 'stretch' }}>
        {months.map((each) => (
          <Tappable
            key={each.month}
            aria-label={figureOf(each)}
            onPress={() => setTapped(each.month)}
            style={{ flex: 1, minWidth: 0, justifyContent: 'flex-end', gap: space.xs }}
          >
            <View
              style={{
                height: Math.max(2, (each.yen / best) * TALLEST_BAR),
                marginHorizontal: space.xs,
                borderRadius: radius.tag,
                backgroundColor: colors.primary,
                opacity: each === shown ? 1 : 0.3,
              }}
            />
            <Text size="small" quiet center>
              {formatMonth(each.month, language)}
            </Text>
          </Tappable>
        ))}
      </Row>
    </Card>
  );
}
