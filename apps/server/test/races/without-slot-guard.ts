import { rewriteSource } from '../support/rewrite-source.ts';

// Loaded into the control's servers. It cuts the guard out of the real source.
rewriteSource({
  file: '/postings/slots.ts',
  right: ".whereRef('filled', '<', 'slots')",
  wrong: '',
});
// The shortcut for a rush goes too, since it would often hide that the guard is missing.
rewriteSource({ file: '/applications/admit.ts', right: 'freeSlots === null', wrong: 'true' });
