import type { ApiPaths } from "@trato/shared/api";

export type HttpMethod = "get" | "post" | "patch" | "delete";

/** A request as plain data, so that the outbox can store it. */
export interface ApiRequest<Response = unknown> {
  method: HttpMethod;
  url: string;
  query?: object;
  body?: object;
  /** Never set: it only carries the response's type. */
  responseType?: Response;
}

export type PathWithMethod<Method extends HttpMethod> = {
  [Path in keyof ApiPaths]: ApiPaths[Path][Method] extends object
    ? Path
    : never;
}[keyof ApiPaths];

type JsonContent<Value> = Value extends {
  content: { "application/json": infer Json };
}
  ? Json
  : undefined;

export type RequestBody<Operation> = Operation extends {
  requestBody: infer Body;
}
  ? JsonContent<Body>
  : undefined;

export type ResponseBody<Operation> = Operation extends {
  responses: infer Responses;
}
  ? JsonContent<Responses[keyof Responses & (200 | 201 | 204)]>
  : never;

type RequestOptions<Operation> = (Operation extends {
  parameters: infer Parameters;
}
  ? Omit<Parameters, "header" | "cookie">
  : never) &
  (RequestBody<Operation> extends undefined
    ? { body?: never }
    : { body: RequestBody<Operation> });

/** Builds a request whose parameters, body and response are typed by the OpenAPI file. */
export function buildRequest<
  Method extends HttpMethod,
  Path extends PathWithMethod<Method>
>(
  method: Method,
  pathTemplate: Path,
  options: RequestOptions<ApiPaths[Path][Method]>
): ApiRequest<ResponseBody<ApiPaths[Path][Method]>> {
  const { path, query, body } = options as {
    path?: Record<string, string>;
    query?: object;
    body?: object;
  };
  const url = pathTemplate.replace(/\{(\w+)\}/g, (_match, name: string) =>
    encodeURIComponent(path?.[name] ?? "")
  );
  return { method, url, query, body };
}
