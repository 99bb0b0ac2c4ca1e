/** Stops waiting for work that cannot itself be stopped. */
export function withinSeconds<Result>(seconds: number, work: Promise<Result>): Promise<Result> {
  const overdue = Promise.withResolvers<never>();
  const timer = setTimeout(
    () => overdue.reject(new Error(`No answer within ${seconds} seconds`)),
    seconds * 1000,
  );
  return Promise.race([work, overdue.promise]).finally(() => clearTimeout(timer));
}
