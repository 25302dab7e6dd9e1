import axios, {
  isAxiosError,
  type AxiosInstance,
  type AxiosRequestConfig
} from "axios";
import type { PlatformAdapters } from "../../platform/adapters";
import { ApiError, NetworkError } from "./errors";

const REQUEST_TIMEOUT_MS = 15_000;

export interface ApiResponse<Data> {
  data: Data;
  /** `data` includes every event up to this sequence. */
  sequence: number;
}

/** Sends HTTP requests without credentials, and tracks the server's clock. */
export class Transport {
  private readonly http: AxiosInstance;
  private clockOffsetMs = 0;

  constructor({ apiUrl, httpAdapter }: PlatformAdapters) {
    this.http = axios.create({
      baseURL: apiUrl,
      adapter: httpAdapter,
      timeout: REQUEST_TIMEOUT_MS,
      validateStatus: null
    });
  }

  /** Rejects with ApiError or NetworkError. */
  async sendRequest<Data>(
    config: AxiosRequestConfig
  ): Promise<ApiResponse<Data>> {
    const { status, headers, data } = await this.http
      .request<Data>(config)
      .catch((error: unknown) => {
        throw isAxiosError(error) ? new NetworkError(error.message) : error;
      });
    this.updateClockOffset(String(headers.date));
    const sequence = Number(headers["x-event-sequence"] ?? 0);
    if (status >= 400) throw new ApiError(status, data ?? {}, sequence);
    return { data, sequence };
  }

  async postForm<Data>(
    url: string,
    fields: Record<string, string>
  ): Promise<Data> {
    const headers = { "Content-Type": "application/x-www-form-urlencoded" };
    return (
      await this.sendRequest<Data>({
        method: "post",
        url,
        headers,
        data: fields
      })
    ).data;
  }

  isServerReachable(): Promise<boolean> {
    return this.sendRequest({ url: "/health" }).then(
      () => true,
      () => false
    );
  }

  /** Returns the current time, corrected for a wrong device clock. */
  getServerTime(): Date {
    return new Date(Date.now() + this.clockOffsetMs);
  }

  private updateClockOffset(dateHeader: string): void {
    const offsetMs = Date.parse(dateHeader) - Date.now();
    // A smaller difference can be latency rather than skew.
    this.clockOffsetMs = Math.abs(offsetMs) > REQUEST_TIMEOUT_MS ? offsetMs : 0;
  }
}
