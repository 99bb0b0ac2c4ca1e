/** The page of what an action changed, by the first word of the action's name. */
const SUBJECT_PAGES: Partial<Record<string, '/postings/$id' | '/workers/$id' | '/training/$id'>> = {
  posting: '/postings/$id',
  reset_code: '/workers/$id',
  identity: '/workers/$id',
  worker: '/workers/$id',
  points: '/workers/$id',
  training_session: '/training/$id',
};

/** Their subject is a batch, or is gone. */
const WITHOUT_A_PAGE = ['posting.import', 'posting.copy', 'posting.delete'];

export const subjectPageOf = (action: string) =>
  WITHOUT_A_PAGE.includes(action) ? undefined : SUBJECT_PAGES[action.replace(/\..*/, '')];
