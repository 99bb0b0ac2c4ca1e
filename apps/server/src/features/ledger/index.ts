export { approvedYenOf, postEarning } from './entries.ts';
