/** A rejection that is expected in normal use. `userMessage` is shown in place of `message`. */
export class UserFacingError extends Error {
  readonly userMessage: string;

  constructor(message: string, userMessage: string) {
    super(message);
    this.userMessage = userMessage;
  }
}

/** Reads `userMessage` from a `UserFacingError` or from its serialized form. */
export function getUserMessage(error: unknown): string | undefined {
  const hasUserMessage = typeof error === 'object' && error !== null && 'userMessage' in error;
  return hasUserMessage && typeof error.userMessage === 'string' ? error.userMessage : undefined;
}
