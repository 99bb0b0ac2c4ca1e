/** Something that the operator must put right. It is printed without a stack. */
export class OperatorError extends Error {}
