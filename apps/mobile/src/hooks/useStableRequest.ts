import { useMemo } from "react";
import type { ApiRequest } from "../services/api/requests";

/** Returns a copy of `request` whose identity changes only when its content does. */
export function useStableRequest<Response>(
  request: ApiRequest<Response>
): ApiRequest<Response> {
  const requestJson = JSON.stringify(request);
  return useMemo(
    () => JSON.parse(requestJson) as ApiRequest<Response>,
    [requestJson]
  );
}
