import type { AxiosRequestConfig } from "axios";
import type { TokenManager } from "../session/tokenManager";
import { ApiError } from "./errors";
import type { ApiRequest } from "./requests";
import type { ApiResponse, Transport } from "./transport";

/** Sends requests as the signed-in user. */
export class ApiClient {
  constructor(
    readonly transport: Transport,
    readonly tokens: TokenManager
  ) {}

  sendRequest<Data>(
    request: ApiRequest<Data>,
    config: AxiosRequestConfig = {}
  ): Promise<ApiResponse<Data>> {
    return this.runAuthorized(accessToken =>
      this.transport.sendRequest<Data>({
        method: request.method,
        url: request.url,
        params: request.query,
        // Repeats the name of an array parameter, without brackets.
        paramsSerializer: { indexes: null },
        data: request.body,
        ...config,
        headers: { ...config.headers, Authorization: `Bearer ${accessToken}` }
      })
    );
  }

  /** Runs `operation` with the access token. A 401 causes one refresh and one more run. */
  async runAuthorized<Result>(
    operation: (accessToken: string) => Promise<Result>
  ): Promise<Result> {
    const accessToken = await this.tokens.getAccessToken();
    try {
      return await operation(accessToken);
    } catch (error) {
      if (!(error instanceof ApiError && error.status === 401)) throw error;
      return await operation(await this.tokens.replaceAccessToken(accessToken));
    } finally {
      // The session's databases are closed once it ends, so a late result must not reach them.
      this.tokens.assertSessionActive();
    }
  }
}
