import type { Schemas } from "@trato/shared/api";
import type { IconName } from "../../components/ui/Icon";

export const STAGE_ICONS: Record<Schemas["StageKind"], IconName> = {
  open: "square-kanban",
  won: "trophy",
  lost: "circle-x"
};
