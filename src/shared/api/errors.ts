/** The status of a request that got no response: no connection, or a timeout. */
const NO_RESPONSE_STATUS = 0;

export class ApiError extends Error {
  constructor(
    readonly status: number,
    /** The server's stable problem code; `network` without a response, `unknown` without a problem body. */
    readonly code: string,
    readonly retryAfterSeconds: number | null = null,
    /** True when the system reported no connection as the request failed. */
    readonly wasOffline = false,
  ) {
    super(`API request failed with status ${status} and code ${code}`);
    this.name = 'ApiError';
  }

  static fromNetworkFailure(wasOffline = false): ApiError {
    return new ApiError(NO_RESPONSE_STATUS, 'network', null, wasOffline);
  }

  /** True when the same request may succeed later. */
  get isTransient(): boolean {
    return [NO_RESPONSE_STATUS, 408, 429].includes(this.status) || this.status >= 500;
  }
}
