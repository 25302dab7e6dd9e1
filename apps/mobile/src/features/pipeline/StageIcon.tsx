import type { Schemas } from "@trato/shared/api";
import type { ReactElement } from "react";
import { Icon, type IconName } from "../../components/ui/Icon";

export const STAGE_ICONS: Record<Schemas["StageKind"], IconName> = {
  open: "square-kanban",
  won: "trophy",
  lost: "circle-x"
};

const STAGE_COLORS = {
  open: "textSecondary",
  won: "success",
  lost: "danger"
} as const;

interface Props {
  kind: Schemas["StageKind"];
}

export function StageIcon({ kind }: Props): ReactElement {
  return <Icon name={STAGE_ICONS[kind]} color={STAGE_COLORS[kind]} size={18} />;
}
