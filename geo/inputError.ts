/** A fault in what the operator gave. Its message says what to put right, in one line. */
export class InputError extends Error {}
