import type { PointsToday } from '@single-shift/api-client';
import { DAILY_POINT_CAP } from '@single-shift/rules';
import { type Bilingual, formatPoints } from '@single-shift/words';
import { router } from 'expo-router';
import { useLanguage } from '../../i18n/language';
import { Card } from '../../ui/card';
import { CirclePlayIcon, LightbulbIcon } from '../../ui/icons';
import { Row } from '../../ui/layout';
import { Meter } from '../../ui/meter';
import { LinkRow } from '../../ui/rows';
import { Tag } from '../../ui/tag';
import { Heading, Text } from '../../ui/text';
import { RewardTag } from './reward-tag';

const TEXT = {
  title: { ja: '今日のポイント', en: 'Earned today' },
  quiz: { ja: '今日のクイズ', en: "Today's quiz" },
  none: { ja: '今日は動画もクイズもありません。', en: 'There is no video or quiz today.' },
  seconds: (seconds: number) => ({ ja: `動画 · ${seconds}秒`, en: `Video · ${seconds} s` }),
  watched: { ja: '視聴済み', en: 'Watched' },
  answered: { ja: '回答済み', en: 'Answered' },
};

export function EarnToday({ today: { earnedToday, videos, quiz } }: { today: PointsToday }) {
  const { t } = useLanguage();
  const tag = (points: number, done: Bilingual | false | null) =>
    done ? (
      <Tag tone="good" label={t(done)} />
    ) : (
      <RewardTag points={points} earnedToday={earnedToday} />
    );
  return (
    <Card>
      <Row spread>
        <Heading>{t(TEXT.title)}</Heading>
        <Text bold>{`${earnedToday} / ${formatPoints(DAILY_POINT_CAP)}`}</Text>
      </Row>
      <Meter label={t(TEXT.title)} value={earnedToday} max={DAILY_POINT_CAP} />
      {quiz && (
        <LinkRow
          icon={LightbulbIcon}
          label={t(TEXT.quiz)}
          detail={quiz.question}
          onPress={() => router.push('/quiz')}
        >
          {tag(quiz.points, quiz.result && TEXT.answered)}
        </LinkRow>
      )}
      {videos.map(({ id, title, durationSec, points, watchedToday }) => (
        <LinkRow
          key={id}
          icon={CirclePlayIcon}
          label={title}
          detail={t(TEXT.seconds(durationSec))}
          onPress={() => router.push(`/videos/${id}`)}
        >
          {tag(points, watchedToday && TEXT.watched)}
        </LinkRow>
      ))}
      {!quiz && videos.length === 0 && <Text quiet>{t(TEXT.none)}</Text>}
    </Card>
  );
}
