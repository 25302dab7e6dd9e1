import type { Schemas } from "@trato/shared/api";
import type { ReactElement } from "react";
import { Icon } from "../../components/ui/Icon";

const STAGE_ICONS = {
  open: { name: "circle-dot", color: "textSecondary" },
  won: { name: "trophy", color: "success" },
  lost: { name: "circle-x", color: "danger" }
} as const;

interface Props {
  kind: Schemas["StageKind"];
  size?: number;
}

export function StageIcon({ kind, size = 18 }: Props): ReactElement {
  return <Icon {...STAGE_ICONS[kind]} size={size} />;
}
