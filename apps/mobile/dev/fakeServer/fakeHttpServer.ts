import type { ApiPaths, Schemas } from "@trato/shared/api";
import {
  AxiosError,
  type AxiosAdapter,
  type InternalAxiosRequestConfig
} from "axios";
import { ApiError } from "../../src/services/api/errors";
import type {
  HttpMethod,
  PathWithMethod,
  RequestBody,
  ResponseBody
} from "../../src/services/api/requests";

type RouteInput<Operation> = Operation extends {
  parameters: { path?: infer Path; query?: infer Query };
}
  ? {
      path: NonNullable<Path>;
      query: NonNullable<Query>;
      body: RequestBody<Operation>;
    }
  : never;

interface ReceivedRequest {
  /** The method and path template, such as "post /auth/token". */
  route: string;
  path: Record<string, string>;
  query: Record<string, unknown>;
  body: unknown;
  headers: Record<string, unknown>;
}

/** "lostResponse" processes the request and drops its answer; "noResponse" never answers. */
type Fault =
  | "lostResponse"
  | "noResponse"
  | (Partial<Schemas["Problem"]> & { status: number });

/** Answers axios requests from memory, and injects faults. Business rules stay on the server. */
export class FakeHttpServer {
  private readonly requests: ReceivedRequest[] = [];
  private readonly handlers = new Map<string, (request: never) => unknown>();
  private readonly faults = new Map<string, Fault[]>();

  constructor(private readonly getEventSequence: () => number) {}

  /** Sets the handler of a route. It may throw ApiError. */
  setRoute<Method extends HttpMethod, Path extends PathWithMethod<Method>>(
    method: Method,
    path: Path,
    handler: (
      input: RouteInput<ApiPaths[Path][Method]>
    ) =>
      | ResponseBody<ApiPaths[Path][Method]>
      | Promise<ResponseBody<ApiPaths[Path][Method]>>
  ): void {
    this.handlers.set(`${method} ${path}`, handler);
  }

  /** Applies one of `faults` to each of the route's next requests. */
  injectFaults<Method extends HttpMethod>(
    method: Method,
    path: PathWithMethod<Method>,
    faults: Fault[]
  ): void {
    this.faults.set(`${method} ${path}`, [...faults]);
  }

  listRequests<Method extends HttpMethod>(
    method: Method,
    path: PathWithMethod<Method>
  ): ReceivedRequest[] {
    return this.requests.filter(
      request => request.route === `${method} ${path}`
    );
  }

  readonly httpAdapter: AxiosAdapter = async (
    config: InternalAxiosRequestConfig<string>
  ) => {
    const request = this.parseRequest(config);
    this.requests.push(request);
    const response = {
      config,
      statusText: "",
      headers: { "x-event-sequence": String(this.getEventSequence()) }
    };
    try {
      return {
        ...response,
        status: 200,
        data: JSON.stringify(await this.handleRequest(request))
      };
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      return { ...response, status: error.status, data: error.problem };
    }
  };

  private async handleRequest(request: ReceivedRequest): Promise<unknown> {
    const fault = this.faults.get(request.route)?.shift();
    if (typeof fault === "object") throw new ApiError(fault.status, fault);
    if (fault === "noResponse") return new Promise(() => undefined);
    const result = await this.handlers.get(request.route)?.(request as never);
    if (fault === "lostResponse") throw new AxiosError("Network Error");
    return result;
  }

  private parseRequest(
    config: InternalAxiosRequestConfig<string>
  ): ReceivedRequest {
    const isJson = String(config.headers.getContentType()).includes("json");
    for (const route of this.handlers.keys()) {
      const pattern = new RegExp(
        `^${route.replace(/\{(\w+)\}/g, "(?<$1>[^/]+)")}$`
      );
      const match = pattern.exec(`${config.method} ${config.url}`);
      if (!match) continue;
      return {
        route,
        path: { ...match.groups },
        query: { ...(config.params as object) },
        body: isJson && config.data ? JSON.parse(config.data) : config.data,
        headers: config.headers.toJSON()
      };
    }
    throw new Error(
      `FakeHttpServer has no route for ${config.method} ${config.url}`
    );
  }
}
