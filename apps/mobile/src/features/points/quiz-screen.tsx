import type { OwnQuiz } from '@single-shift/api-client';
import { useState } from 'react';
import { QueryView } from '../../components/query-view';
import { goBack, Screen } from '../../components/screen';
import { WriteButton } from '../../components/write-button';
import { useAnswerQuiz, usePointsToday } from '../../data/points';
import { COMMON } from '../../i18n/common';
import { useLanguage } from '../../i18n/language';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Chip } from '../../ui/chip';
import { CircleCheckIcon, LightbulbIcon } from '../../ui/icons';
import { Column } from '../../ui/layout';
import { Placeholder } from '../../ui/placeholder';
import { Detail } from '../../ui/rows';
import { Text } from '../../ui/text';
import { CapNote, RewardTag } from './reward-tag';
import { earned } from './text';

const TEXT = {
  title: { ja: '今日のクイズ', en: "Today's quiz" },
  oneTry: { ja: '回答は1回だけです。', en: 'You have one try.' },
  answer: { ja: '回答する', en: 'Answer' },
  right: { ja: '正解です！', en: 'Right!' },
  wrong: (answer: string) => ({
    ja: `正解は「${answer}」でした。`,
    en: `The answer was “${answer}”.`,
  }),
  none: { ja: '今日のクイズはありません', en: 'There is no quiz today' },
};

function Result({ quiz: { question, choices, result } }: { quiz: OwnQuiz }) {
  const { t } = useLanguage();
  if (!result) return null;
  const { answerIndex, choiceIndex, earnedPoints, explanation } = result;
  const answer = choices[answerIndex] ?? '';
  return (
    <>
      {choiceIndex === answerIndex ? (
        <Placeholder
          tone="good"
          icon={CircleCheckIcon}
          title={t(TEXT.right)}
          body={earnedPoints > 0 ? t(earned(earnedPoints)) : undefined}
        />
      ) : (
        <Placeholder tone="notice" icon={LightbulbIcon} title={t(TEXT.wrong(answer))} />
      )}
      <Card>
        <Detail label={question} value={answer} />
        {explanation ? <Text>{explanation}</Text> : null}
      </Card>
    </>
  );
}

function Question({ quiz, earnedToday }: { quiz: OwnQuiz; earnedToday: number }) {
  const { t } = useLanguage();
  const answer = useAnswerQuiz(quiz.id);
  const [choice, setChoice] = useState<number>();
  const footer = (
    <WriteButton
      label={t(TEXT.answer)}
      write={answer}
      disabled={choice === undefined}
      onPress={() => choice !== undefined && answer.mutate(choice)}
    />
  );
  return (
    <Screen
      title={t(TEXT.title)}
      actions={<RewardTag points={quiz.points} earnedToday={earnedToday} />}
      footer={footer}
    >
      <Text size="title">{quiz.question}</Text>
      <Column role="radiogroup" aria-label={quiz.question}>
        {[...quiz.choices.entries()].map(([index, label]) => (
          <Chip
            key={index}
            role="radio"
            label={label}
            selected={choice === index}
            onPress={() => setChoice(index)}
          />
        ))}
      </Column>
      <Text quiet>{t(TEXT.oneTry)}</Text>
      <CapNote points={quiz.points} earnedToday={earnedToday} />
    </Screen>
  );
}

export function QuizScreen() {
  const { t } = useLanguage();
  const query = usePointsToday();
  const today = query.data;
  if (today?.quiz && !today.quiz.result) {
    return <Question key={today.quiz.id} quiz={today.quiz} earnedToday={today.earnedToday} />;
  }
  return (
    <Screen
      title={t(TEXT.title)}
      source={query}
      footer={<Button label={t(COMMON.done)} onPress={goBack} />}
    >
      <QueryView query={query}>
        {({ quiz }) =>
          quiz ? <Result quiz={quiz} /> : <Placeholder icon={LightbulbIcon} title={t(TEXT.none)} />
        }
      </QueryView>
    </Screen>
  );
}
