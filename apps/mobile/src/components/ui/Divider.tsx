import type { ReactElement } from "react";
import { Divider as PaperDivider } from "react-native-paper";

const AVATAR_INSET = { marginLeft: 76 };

/** The hairline between rows that start with an avatar. */
export function RowDivider(): ReactElement {
  return <PaperDivider style={AVATAR_INSET} />;
}
