import { rewriteSource } from '../support/rewrite-source.ts';

// Loaded into the control's servers. It cuts the guard out of the real source.
rewriteSource({
  file: '/postings/slots.ts',
  right: ".whereRef('filled', '<', 'slots')",
  wrong: '',
});
