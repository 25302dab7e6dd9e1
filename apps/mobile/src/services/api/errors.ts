import type { Schemas } from "@trato/shared/api";

/** The server answered with an error status. */
export class ApiError extends Error {
  readonly code: string;

  constructor(
    readonly status: number,
    readonly problem: Partial<Schemas["Problem"]>,
    /** `problem.current` includes every event up to this sequence. */
    readonly sequence = 0
  ) {
    super(problem.detail ?? `request failed with status ${status}`);
    this.code = problem.code ?? "server_error";
  }
}

/** No response arrived. The server may have processed the request. */
export class NetworkError extends Error {
  readonly code = "network_error";
}

/** The user signed out, or the server rejected the refresh token. */
export class SessionEndedError extends Error {}

export function getErrorCode(error: unknown): string {
  return error instanceof ApiError || error instanceof NetworkError
    ? error.code
    : "unknown";
}
