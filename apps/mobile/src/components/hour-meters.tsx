import { type Day, type HourLimit, limitsOn } from '@single-shift/rules';
import { type Bilingual, formatDay, formatDuration } from '@single-shift/words';
import { useCandidate } from '../data/schedule';
import { useLanguage } from '../i18n/language';
import { Card } from '../ui/card';
import { HourglassIcon } from '../ui/icons';
import { Column, Row } from '../ui/layout';
import { Meter } from '../ui/meter';
import { IconLine } from '../ui/rows';
import { Text } from '../ui/text';

const LABELS: Record<HourLimit['code'], Bilingual> = {
  minor_daily_hours: { ja: 'この日', en: 'That day' },
  minor_weekly_hours: { ja: 'この週（日〜土）', en: 'That week, Sunday to Saturday' },
  visa_hours: { ja: '最も多い連続7日間', en: 'Busiest 7 days in a row' },
  holiday_daily_hours: { ja: 'この日（長期休暇）', en: 'That day, in the school holiday' },
  holiday_weekly_hours: { ja: 'この週（長期休暇）', en: 'That week, in the school holiday' },
};

const TEXT = {
  title: (day: string) => ({ ja: `${day}に働ける時間`, en: `Your hours on ${day}` }),
  left: (length: string) => ({ ja: `残り${length}`, en: `${length} left` }),
  used: (used: string, limit: string) => ({
    ja: `${limit}のうち${used}`,
    en: `${used} of ${limit} used`,
  }),
};

/** Draws nothing for a worker with no limits on that day. */
export function HourMeters({ day, onPress }: { day: Day; onPress?: () => void }) {
  const { t, language } = useLanguage();
  const candidate = useCandidate();
  const limits = candidate ? limitsOn(day, candidate.worker, candidate) : [];
  if (limits.length === 0) return null;

  const length = (minutes: number) => formatDuration(Math.max(0, minutes), language);
  return (
    <Card onPress={onPress}>
      <IconLine icon={HourglassIcon}>
        <Text bold>{t(TEXT.title(formatDay(day, language)))}</Text>
      </IconLine>
      {limits.map(({ code, usedMinutes, limitMinutes }) => (
        <Column key={code} gap="xs">
          <Row spread wrap>
            <Text size="small" quiet>
              {t(LABELS[code])}
            </Text>
            <Text bold>{t(TEXT.left(length(limitMinutes - usedMinutes)))}</Text>
          </Row>
          <Meter label={t(LABELS[code])} value={usedMinutes} max={limitMinutes} />
          <Text size="small" quiet>
            {t(TEXT.used(length(usedMinutes), length(limitMinutes)))}
          </Text>
        </Column>
      ))}
    </Card>
  );
}
