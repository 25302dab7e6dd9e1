import type { IconName } from "../../components/ui/Icon";

export const RECORD_ICONS = {
  lead: "handshake",
  company: "building-2",
  contact: "contact-round"
} satisfies Record<string, IconName>;
