import type { Problem } from './types.ts';

/** The server answered, and said no. Any other error means that it could not be reached. */
export class ApiError extends Error {
  readonly problem: Problem;

  constructor(problem: Problem) {
    super(problem.detail);
    this.problem = problem;
  }
}

/** Turns a call's result into its data, or throws. */
export async function unwrap<Data>(
  call: Promise<{ data?: Data; error?: Problem; response: Response }>,
): Promise<Data> {
  const { data, error, response } = await call;
  if (data !== undefined) return data;
  // A proxy's own error page is not a problem of ours.
  throw error?.code ? new ApiError(error) : new Error(`HTTP ${response.status}`);
}

/** What the server said, or nothing if it could not be reached. */
export const problemOf = (error: unknown): Problem | undefined =>
  error instanceof ApiError ? error.problem : undefined;
