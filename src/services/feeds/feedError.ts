// The one error type of a failed feed. Its message never contains a URL or a
// response body, because either can hold an API key.

export type FeedErrorKind =
  'network' | 'server' | 'refused' | 'malformed' | 'oversized';

export class FeedError extends Error {
  readonly kind: FeedErrorKind;

  constructor(kind: FeedErrorKind, message: string) {
    super(message);
    this.name = 'FeedError';
    this.kind = kind;
  }
}

export function isRetryable(error: unknown): boolean {
  return (
    error instanceof FeedError &&
    (error.kind === 'network' || error.kind === 'server')
  );
}
