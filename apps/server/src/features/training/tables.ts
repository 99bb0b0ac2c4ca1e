import type { TrainingSessionInput, TrainingStatus } from '@single-shift/rules';
import type { Generated } from 'kysely';

declare module '../../platform/db/tables.ts' {
  interface Tables {
    trainingSessions: Omit<TrainingSessionInput, 'durationMinutes'> & {
      id: string;
      endsAt: Date;
      booked: Generated<number>;
      cancelled: Generated<boolean>;
    };
    trainingBookings: { sessionId: string; workerId: string; status: TrainingStatus };
  }
}
