import type { Records } from "@trato/shared/api";
import { getWindowStatus } from "@trato/shared/serviceWindow";
import { useStore } from "zustand";
import { useWorkspace } from "../../hooks/useWorkspace";

export type ReplyRestriction =
  "planRequired" | "disconnected" | "templateRequired" | "deadlinePassed";

/** Returns why the channel refuses a free-form message at `now`, or null if it accepts one. */
export function useReplyRestriction(
  conversation: Records["conversation"],
  { type, limits, is_connected: isConnected }: Records["channel"],
  now: Date
): ReplyRestriction | null {
  const workspace = useWorkspace();
  const planFeatures = useStore(
    workspace.cache.revisions,
    () => workspace.getOrganization().plan_features
  );
  const { required_plan_feature: feature, reply_window_hours: hours } = limits;
  if (feature && !planFeatures.includes(feature)) return "planRequired";
  if (!isConnected) return "disconnected";
  if (hours === null) return null;
  const status = getWindowStatus(conversation.last_inbound_at, now, hours);
  if (status.state !== "closed") return null;
  return type === "whatsapp" ? "templateRequired" : "deadlinePassed";
}
