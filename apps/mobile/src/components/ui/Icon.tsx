import {
  Lucide,
  type LucideIconName
} from "@react-native-vector-icons/lucide/static";
import type { ReactElement } from "react";
import type { ColorName } from "../../styles/theme";
import { useTheme } from "../../styles/useTheme";

export type IconName = LucideIconName;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative glyph. The element around it carries the accessibility label. */
export function Icon({
  name,
  size = 20,
  color = "textSecondary"
}: Props): ReactElement {
  return (
    <Lucide
      aria-hidden
      name={name}
      size={size}
      color={useTheme().colors[color]}
    />
  );
}
