/** A failure whose message says all that the user needs, so it is shown without a stack. */
export class Failure extends Error {}
