import type { Records, Schemas } from "@trato/shared/api";
import { createContext } from "react";
import { useStore } from "zustand";
import type { Workspace } from "../services/workspace";
import { useRequiredContext } from "./useRequiredContext";

export const WorkspaceContext = createContext<Workspace | null>(null);

export function useWorkspace(): Workspace {
  return useRequiredContext(WorkspaceContext);
}

export function useCurrentUser(): Records["user"] {
  const workspace = useWorkspace();
  return useStore(workspace.cache.revisions, () => workspace.getUser());
}

export function useHasPlanFeature(feature: Schemas["PlanFeature"]): boolean {
  const workspace = useWorkspace();
  return useStore(workspace.cache.revisions, () =>
    workspace.getOrganization().plan_features.includes(feature)
  );
}

export function useIsOffline(): boolean {
  return useStore(
    useWorkspace().realtime.status,
    status => status === "offline"
  );
}
