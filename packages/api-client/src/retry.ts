import { ApiError } from './unwrap.ts';

/** With waits that double from a second, three more tries outlast a restart of the database. */
export const shouldReadAgain = (failures: number, error: unknown): boolean =>
  error instanceof ApiError ? error.problem.code === 'unavailable' && failures < 3 : failures < 1;
