import type { Day, ExchangeStatus, QuizInput, VideoInput } from '@single-shift/rules';
import type { Generated, GeneratedAlways } from 'kysely';
import type { PointEntry } from './ledger.ts';

declare module '../../platform/db/tables.ts' {
  interface Tables {
    pointBalances: { workerId: string; balance: number };
    pointEntries: PointEntry & { id: string; createdAt: Date; day: GeneratedAlways<Day> };
    videos: VideoInput & {
      id: string;
      durationSec: number;
      byteSize: number;
      retired: Generated<boolean>;
    };
    videoPlays: {
      workerId: string;
      videoId: string;
      startedAt: Date | null;
      watchedOn: Day | null;
    };
    quizzes: QuizInput & { id: string };
    quizAnswers: { quizId: string; workerId: string; choiceIndex: number };
    exchanges: {
      id: string;
      workerId: string | null;
      points: number;
      faceYen: number;
      status: ExchangeStatus;
      sealedCode: Uint8Array | null;
      codeFingerprint: string | null;
      failureReason: string | null;
      createdAt: Date;
    };
  }
}
