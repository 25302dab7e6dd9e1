import type { Schemas } from "@trato/shared/api";
import type { ReactElement } from "react";
import { Icon } from "../../components/ui/Icon";
import { STAGE_ICONS } from "../records/stageIcons";

const STAGE_COLORS = {
  open: "textSecondary",
  won: "success",
  lost: "danger"
} as const;

interface Props {
  kind: Schemas["StageKind"];
  size?: number;
}

export function StageIcon({ kind, size = 18 }: Props): ReactElement {
  return (
    <Icon name={STAGE_ICONS[kind]} color={STAGE_COLORS[kind]} size={size} />
  );
}
