import type { Records } from "@trato/shared/api";
import { endOfDay } from "date-fns/endOfDay";
import { startOfHour } from "date-fns/startOfHour";
import { useSyncedList, type SyncedList } from "../../hooks/useSyncedList";
import { buildRequest } from "../../services/api/requests";
import {
  buildScopeCondition,
  useScopeOwnerId,
  type Scope
} from "./useScopeOwnerId";

const PAGE_SIZE = 50;

/** Returns the open follow-ups that are due in a range, earliest first. */
export function useOpenFollowUps(
  scope: Scope,
  { dueFrom, dueBefore }: { dueFrom?: Date; dueBefore: Date }
): SyncedList<Records["follow_up"]> {
  const ownerId = useScopeOwnerId(scope);
  return useSyncedList(
    {
      recordType: "follow_up",
      where: `${buildScopeCondition("owner_id")} AND payload ->> 'done_at' IS NULL
              AND julianday(payload ->> 'due_at') >= julianday(?)
              AND julianday(payload ->> 'due_at') < julianday(?)`,
      params: [
        ownerId,
        (dueFrom ?? new Date(0)).toISOString(),
        dueBefore.toISOString()
      ],
      orderBy: "julianday(payload ->> 'due_at'), id",
      limit: PAGE_SIZE
    },
    buildRequest("get", "/follow-ups", {
      // The request's range is rounded outward, so that a clock tick does not reload the list.
      query: {
        owner_id: ownerId,
        is_open: true,
        due_from: dueFrom && startOfHour(dueFrom).toISOString(),
        due_before: endOfDay(dueBefore).toISOString(),
        limit: PAGE_SIZE
      }
    })
  );
}
