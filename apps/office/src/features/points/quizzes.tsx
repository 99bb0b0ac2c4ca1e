import { Group, SimpleGrid, Text } from '@mantine/core';
import type { Quiz } from '@single-shift/api-client';
import { addDays, dayOf, fields, quizForm } from '@single-shift/rules';
import { fieldName, formatDay } from '@single-shift/words';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useNow } from '../../data/clock.ts';
import { deleteQuiz, replaceQuiz, scheduleQuiz, useQuizzes } from '../../data/points.ts';
import { useMay } from '../../data/session.ts';
import { COMMON } from '../../i18n/common.ts';
import { useLanguage } from '../../i18n/language.ts';
import { FilterChips } from '../../ui/filters.tsx';
import { ConfirmDialog, FormDialog } from '../../ui/form-dialog.tsx';
import { LongTextField, NumberField, SelectField, TextField } from '../../ui/inputs.tsx';
import { Section, TwoLines } from '../../ui/page.tsx';
import { PagedTable } from '../../ui/paged-table.tsx';

const TEXT = {
  title: { ja: 'クイズ', en: 'Quizzes' },
  add: { ja: 'クイズを追加', en: 'Schedule quiz' },
  delete: { ja: '削除', en: 'Delete' },
  none: { ja: 'クイズはありません。', en: 'No quizzes here.' },
};

function QuizFields() {
  const { t } = useLanguage();
  const typed = useWatch<{ choices?: string }>({ name: 'choices' });
  const choices = fields.lines(Infinity, Infinity).safeParse(typed).data ?? [];
  return (
    <>
      <SimpleGrid cols={2}>
        <TextField name="date" label={t(COMMON.day)} type="date" />
        <NumberField name="points" />
      </SimpleGrid>
      <LongTextField name="question" />
      <LongTextField name="choices" description={t(COMMON.onePerLine)} />
      <SelectField
        name="answerIndex"
        options={Object.keys(choices)}
        labelOf={(index) => choices[Number(index)] ?? ''}
      />
      <LongTextField name="explanation" />
    </>
  );
}

function QuizActions({ quiz }: { quiz: Quiz }) {
  const { t } = useLanguage();
  const defaults = {
    ...quiz,
    choices: quiz.choices.join('\n'),
    answerIndex: String(quiz.answerIndex),
  };
  return (
    <Group gap={6} wrap="nowrap">
      <ConfirmDialog label={t(TEXT.delete)} run={() => deleteQuiz(quiz.id)}>
        <Text>{quiz.question}</Text>
      </ConfirmDialog>
      <FormDialog
        label={t(COMMON.edit)}
        action={t(COMMON.save)}
        schema={quizForm}
        defaults={defaults}
        send={(values, key) => replaceQuiz(quiz.id, values, key)}
      >
        <QuizFields />
      </FormDialog>
    </Group>
  );
}

export function Quizzes() {
  const { t, language } = useLanguage();
  const mayManage = useMay()('coordinator');
  const [show, setShow] = useState<'upcoming' | 'past'>('upcoming');
  const upcoming = useQuizzes(false).items;
  let firstFreeDay = dayOf(useNow());
  for (const { date } of upcoming) if (date === firstFreeDay) firstFreeDay = addDays(date, 1);

  const actions = (
    <>
      <FilterChips
        options={['upcoming', 'past']}
        labelOf={(each) => t(COMMON[each])}
        value={show}
        onChange={setShow}
      />
      {mayManage && (
        <FormDialog
          label={t(TEXT.add)}
          action={t(COMMON.save)}
          schema={quizForm}
          defaults={{ date: firstFreeDay, points: '10' }}
          send={scheduleQuiz}
        >
          <QuizFields />
        </FormDialog>
      )}
    </>
  );
  return (
    <Section title={t(TEXT.title)} actions={actions}>
      <PagedTable
        list={useQuizzes(show === 'past')}
        empty={t(TEXT.none)}
        keyOf={({ id }) => id}
        columns={[
          { header: t(COMMON.day), cell: ({ date }) => <b>{formatDay(date, language)}</b> },
          {
            header: fieldName('question', language),
            cell: ({ question, choices, answerIndex }) => (
              <TwoLines under={choices[answerIndex]}>{question}</TwoLines>
            ),
          },
          { header: fieldName('points', language), kind: 'figure', cell: ({ points }) => points },
          mayManage &&
            show === 'upcoming' && {
              header: t(COMMON.actions),
              kind: 'actions',
              cell: (quiz) => <QuizActions quiz={quiz} />,
            },
        ]}
      />
    </Section>
  );
}
