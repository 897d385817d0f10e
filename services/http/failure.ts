export interface ErrorBody {
  code: string;
  message: string;
  fields?: Record<string, string>;
  values?: Record<string, string | number>;
}

/** The status of a request that got no reply from our API: no network, a time-out, or a proxy's own page. */
export const NO_REPLY = 0;

/** A request did not succeed. Its message is fit to show, in the user's language. */
export class RequestFailure extends Error {
  readonly code: string;
  readonly fields: Record<string, string>;
  readonly values: Record<string, string | number>;

  constructor(
    readonly status: number,
    body: ErrorBody,
  ) {
    super(body.message);
    this.code = body.code;
    this.fields = body.fields ?? {};
    this.values = body.values ?? {};
  }

  /** The server read the request and said no, so sending it again would not help. */
  get isRefusal(): boolean {
    return this.status >= 400 && this.status < 500 && ![401, 408, 429].includes(this.status);
  }
}

export const isUnreachable = (error: unknown): boolean =>
  error instanceof RequestFailure && error.status === NO_REPLY;
export const isRefused = (error: unknown): error is RequestFailure =>
  error instanceof RequestFailure && error.isRefusal;
export const needsSignIn = (error: unknown): boolean =>
  error instanceof RequestFailure && error.status === 401;
