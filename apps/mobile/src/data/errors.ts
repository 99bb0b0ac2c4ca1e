export { problemOf } from '@single-shift/api-client';
