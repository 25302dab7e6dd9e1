import type { Records, Schemas } from "@trato/shared/api";
import type { ReactElement } from "react";
import { View } from "react-native";
import { createThemedStyles } from "../styles/useTheme";
import { Avatar } from "./ui/Avatar";

interface Props {
  status: Schemas["UserStatus"];
  size: number;
}

/** Each status has its own shape as well as its own color. */
export function StatusDot({ status, size }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.dot, styles[status], { width: size, height: size }]}>
      {status === "away" && <View style={styles.awayBar} />}
    </View>
  );
}

export function StatusAvatar({
  user,
  size
}: {
  user: Records["user"];
  size: number;
}): ReactElement {
  return (
    <View>
      <Avatar name={user.name} size={size} />
      <View style={useStyles().corner}>
        <StatusDot status={user.status} size={Math.round(size * 0.28)} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  dot: { alignItems: "center", justifyContent: "center", borderRadius: 999 },
  online: { backgroundColor: colors.success },
  away: { backgroundColor: colors.warning },
  offline: { borderWidth: 2.5, borderColor: colors.textTertiary },
  awayBar: { width: "60%", height: 2, backgroundColor: colors.background },
  corner: {
    position: "absolute",
    right: -2,
    bottom: -2,
    padding: 2,
    borderRadius: 999,
    backgroundColor: colors.background
  }
}));
