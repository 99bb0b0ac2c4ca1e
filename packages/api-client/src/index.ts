export * from './client.ts';
export type { paths } from './schema.ts';
export type * from './types.ts';
export * from './unwrap.ts';
