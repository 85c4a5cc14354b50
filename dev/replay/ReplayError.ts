/** Bad input to the replay command. Its message is printed without a stack trace. */
export class ReplayError extends Error {}
