import { rewriteSource } from '../support/rewrite-source.ts';
import { PLANTED_BUGS } from './planted-bugs.ts';

rewriteSource(PLANTED_BUGS.find(({ name }) => name === process.env.PLANTED_BUG));
