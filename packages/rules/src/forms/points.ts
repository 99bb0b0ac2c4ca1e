import { z } from 'zod';
import { DAILY_POINT_CAP, POINTS_PER_CARD } from '../points.ts';
import { day, freeText, lines, requiredText, wholeNumber } from './fields.ts';
import { failing } from './input-error.ts';

const reward = wholeNumber(1, DAILY_POINT_CAP);

export const videoForm = z.object({ title: requiredText(100), points: reward });
export type VideoInput = z.output<typeof videoForm>;

export const quizForm = z
  .object({
    date: day,
    question: requiredText(300),
    choices: lines(6, 100).refine(
      (choices) => choices.length >= 2,
      failing({ code: 'too_few', minimum: 2 }),
    ),
    answerIndex: wholeNumber(0, 5).describe('The first choice is 0.'),
    points: reward,
    explanation: freeText(1000).default('').describe('Shown after the one try.'),
  })
  .refine(
    ({ answerIndex, choices }) => answerIndex < choices.length,
    failing({ code: 'invalid' }, 'answerIndex'),
  );
export type QuizInput = z.output<typeof quizForm>;

export const exchangeForm = z.object({
  points: wholeNumber(POINTS_PER_CARD, 100_000).refine(
    (points) => points % POINTS_PER_CARD === 0,
    failing({ code: 'not_multiple', unit: POINTS_PER_CARD }),
  ),
});

export const giftCodeForm = z.object({ code: requiredText(300) });

export const pointAdjustmentForm = z.object({
  delta: wholeNumber(-100_000, 100_000).refine(
    (delta) => delta !== 0,
    failing({ code: 'required' }),
  ),
  reason: requiredText(200).describe('Shown to the worker.'),
});
