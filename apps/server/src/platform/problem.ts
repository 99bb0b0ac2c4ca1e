import type { Fault, InputError, InputProblem, Language, Refusal } from '@single-shift/rules';
import { describeFault, describeInputError, describeRefusal } from '@single-shift/words';

const FAULT_STATUSES: Record<Fault['code'], number> = {
  malformed_request: 400,
  unauthenticated: 401,
  invalid_credentials: 401,
  code_required: 401,
  authenticator_required: 401,
  forbidden: 403,
  cross_site_request: 403,
  not_found: 404,
  request_in_progress: 409,
  body_too_large: 413,
  range_not_satisfiable: 416,
  invalid_input: 422,
  import_refused: 422,
  idempotency_key_reused: 422,
  too_many_attempts: 429,
  server_error: 500,
  unavailable: 503,
  storage_full: 507,
};

/** An expected failure. Thrown inside a write, it rolls the write back. */
export class Problem extends Error {
  readonly status: number;
  readonly facts: Refusal | Fault;
  readonly describe: (language: Language) => string;
  readonly inputErrors: InputError[];

  constructor(
    status: number,
    facts: Refusal | Fault,
    describe: (language: Language) => string,
    inputErrors: InputError[] = [],
  ) {
    // Nobody reads an expected failure's stack, and in a rush taking it costs more than the answer.
    const { stackTraceLimit } = Error;
    Error.stackTraceLimit = 0;
    super(describe('en'));
    Error.stackTraceLimit = stackTraceLimit;
    this.status = status;
    this.facts = facts;
    this.describe = describe;
    this.inputErrors = inputErrors;
  }
}

export const refused = (refusal: Refusal): Problem =>
  new Problem(409, refusal, (language) => describeRefusal(refusal, language));

export const failed = (fault: Fault, errors?: InputError[]): Problem =>
  new Problem(
    FAULT_STATUSES[fault.code],
    fault,
    (language) => describeFault(fault, language),
    errors,
  );

export const notFound = (): Problem => failed({ code: 'not_found' });

export const invalidInput = (errors: InputError[]): Problem =>
  new Problem(
    FAULT_STATUSES.invalid_input,
    { code: 'invalid_input' },
    (language) => errors.map((error) => describeInputError(error, language)).join(' '),
    errors,
  );

export const invalidField = (field: string, problem: InputProblem): Problem =>
  invalidInput([{ field, ...problem }]);
