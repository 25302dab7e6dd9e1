import { useSyncedList, type Reloadable } from "../hooks/useSyncedList";
import { buildRequest } from "../services/api/requests";

const REQUESTS = {
  user: buildRequest("get", "/users", {}),
  channel: buildRequest("get", "/channels", {}),
  template: buildRequest("get", "/templates", {}),
  quick_reply: buildRequest("get", "/quick-replies", {}),
  pipeline: buildRequest("get", "/pipelines", {})
};

export type ReferenceType = keyof typeof REQUESTS;

/** Caches one of the short lists that many screens read with `useRecords`. */
export function useReferenceList(recordType: ReferenceType): Reloadable {
  return useSyncedList<ReferenceType>({ recordType }, REQUESTS[recordType]);
}
