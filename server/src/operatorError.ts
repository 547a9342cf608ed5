/** A fault that the operator can put right. Its message is printed without a stack trace. */
export class OperatorError extends Error {}
