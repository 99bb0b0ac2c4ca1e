export * from './client.ts';
export * from './idempotency.ts';
export * from './paging.ts';
export * from './retry.ts';
export type { paths } from './schema.ts';
export type * from './types.ts';
export * from './unwrap.ts';
