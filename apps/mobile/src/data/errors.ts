import { ApiError, type Problem } from '@single-shift/api-client';

/** What the server said, or nothing if it could not be reached. */
export const problemOf = (error: unknown): Problem | undefined =>
  error instanceof ApiError ? error.problem : undefined;
