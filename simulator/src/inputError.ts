/** A fault in a file or an option. Its message names the cause and is all that the user needs to see. */
export class InputError extends Error {}
