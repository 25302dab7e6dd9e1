import type { Schemas } from "@trato/shared/api";
import { useCurrentUser } from "../../hooks/useWorkspace";

export type Scope = Schemas["IndicatorScope"];

/** Returns the user whose records `scope` selects, or null for the whole team. */
export function useScopeOwnerId(scope: Scope): string | null {
  const user = useCurrentUser();
  return scope === "mine" ? user.id : null;
}

/** Returns the SQL condition that compares `fieldName` with one parameter, the scope's owner id. */
export function buildScopeCondition(
  fieldName: "owner_id" | "assignee_id"
): string {
  return `payload ->> '${fieldName}' IS COALESCE(?, payload ->> '${fieldName}')`;
}
