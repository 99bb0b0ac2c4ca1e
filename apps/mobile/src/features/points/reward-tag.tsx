import { cappedReward, DAILY_POINT_CAP } from '@single-shift/rules';
import { formatPoints } from '@single-shift/words';
import { useLanguage } from '../../i18n/language';
import { Callout } from '../../ui/callout';
import { Tag } from '../../ui/tag';

const TEXT = {
  trimmed: (points: number) => ({
    ja: `1日の上限（${DAILY_POINT_CAP}ポイント）のため、獲得できるのは${points}ポイントです。`,
    en: `The daily cap of ${DAILY_POINT_CAP} trims this to ${points} points.`,
  }),
  capped: {
    ja: '今日の上限に達しました。ポイントは明日また貯められます。',
    en: "You have reached today's cap. There are more points tomorrow.",
  },
};

interface Props {
  points: number;
  earnedToday: number;
}

export const RewardTag = ({ points, earnedToday }: Props) => (
  <Tag tone="info" label={formatPoints(cappedReward(points, earnedToday), { signed: true })} />
);

/** Says before the effort, not after it, that the cap will cut a reward. */
export function CapNote({ points, earnedToday }: Props) {
  const { t } = useLanguage();
  const reward = cappedReward(points, earnedToday);
  if (reward === points) return null;
  return <Callout tone="notice" text={t(reward > 0 ? TEXT.trimmed(reward) : TEXT.capped)} />;
}
