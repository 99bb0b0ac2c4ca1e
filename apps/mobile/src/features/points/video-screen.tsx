import type { OwnVideo } from '@single-shift/api-client';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { QueryView } from '../../components/query-view';
import { goBack, Screen } from '../../components/screen';
import { WriteButton } from '../../components/write-button';
import { problemOf } from '../../data/errors';
import { useCompleteVideo, usePointsToday, useStartVideo, videoAddress } from '../../data/points';
import { VideoPlayer } from '../../device/video-player';
import { COMMON } from '../../i18n/common';
import { useLanguage } from '../../i18n/language';
import { Button } from '../../ui/button';
import { Callout } from '../../ui/callout';
import { CircleCheckIcon, CirclePlayIcon, PauseIcon, PlayIcon } from '../../ui/icons';
import { Meter } from '../../ui/meter';
import { Placeholder } from '../../ui/placeholder';
import { Text } from '../../ui/text';
import { CapNote, RewardTag } from './reward-tag';
import { earned } from './text';

const TEXT = {
  play: { ja: '再生する', en: 'Play' },
  pause: { ja: '一時停止', en: 'Pause' },
  progress: { ja: '再生位置', en: 'Progress' },
  toTheEnd: { ja: '最後まで見るとポイントが付きます。', en: 'Watch to the end to get the points.' },
  watched: {
    ja: '今日は視聴済みです。明日またポイントが付きます。',
    en: 'Watched today. It earns again tomorrow.',
  },
  broken: {
    ja: '動画を再生できません。接続を確認してください。',
    en: 'The video could not be played. Check your connection.',
  },
  gone: { ja: 'この動画の公開は終了しました', en: 'This video is no longer offered' },
};

type Stage = 'ready' | 'playing' | 'paused' | 'ended' | 'broken';

interface Props {
  video: OwnVideo;
  earnedToday: number;
  onRestart: () => void;
}

function Viewing({ video, earnedToday, onRestart }: Props) {
  const { t } = useLanguage();
  const [start, complete] = [useStartVideo(video.id), useCompleteVideo(video.id)];
  const [stage, setStage] = useState<Stage>('ready');
  const [seconds, setSeconds] = useState(0);
  const { title, points, watchedToday, earnedPoints, durationSec } = video;
  const play = () => setStage('playing');

  function finish(): void {
    setStage('ended');
    complete.mutate();
  }
  // The server's clock must be running before the picture is.
  const begin = () => start.mutate(undefined, { onSuccess: play });
  const footers: Record<Stage, ReactNode> = {
    ready: <WriteButton icon={PlayIcon} label={t(TEXT.play)} write={start} onPress={begin} />,
    playing: (
      <Button
        kind="secondary"
        icon={PauseIcon}
        label={t(TEXT.pause)}
        onPress={() => setStage('paused')}
      />
    ),
    paused: <Button icon={PlayIcon} label={t(TEXT.play)} onPress={play} />,
    broken: <Button label={t(COMMON.retry)} onPress={onRestart} />,
    ended: complete.isError ? (
      <WriteButton
        label={t(COMMON.retry)}
        write={complete}
        onPress={(problemOf(complete.error)?.status ?? 500) < 500 ? onRestart : finish}
      />
    ) : (
      <Button label={t(COMMON.done)} busy={complete.isPending} onPress={goBack} />
    ),
  };

  return (
    <Screen
      title={title}
      actions={!watchedToday && <RewardTag points={points} earnedToday={earnedToday} />}
      footer={footers[stage]}
    >
      <VideoPlayer
        uri={videoAddress(video)}
        paused={stage !== 'playing'}
        onProgress={setSeconds}
        onEnd={finish}
        onError={() => setStage('broken')}
      />
      <Meter label={t(TEXT.progress)} value={seconds} max={durationSec} />
      {stage === 'broken' && <Callout tone="bad" text={t(TEXT.broken)} />}
      {watchedToday ? (
        <Callout
          tone="good"
          icon={CircleCheckIcon}
          text={t(earnedPoints > 0 ? earned(earnedPoints) : TEXT.watched)}
        />
      ) : (
        <>
          <Text quiet>{t(TEXT.toTheEnd)}</Text>
          <CapNote points={points} earnedToday={earnedToday} />
        </>
      )}
    </Screen>
  );
}

export function VideoScreen() {
  const { t } = useLanguage();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePointsToday();
  const [attempt, setAttempt] = useState(0);
  const video = query.data?.videos.find((each) => each.id === id);
  if (query.data && video) {
    return (
      <Viewing
        key={attempt}
        video={video}
        earnedToday={query.data.earnedToday}
        onRestart={() => setAttempt(attempt + 1)}
      />
    );
  }
  return (
    <Screen>
      <QueryView query={query}>
        {() => <Placeholder icon={CirclePlayIcon} title={t(TEXT.gone)} />}
      </QueryView>
    </Screen>
  );
}
