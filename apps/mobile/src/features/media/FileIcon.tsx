import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon } from "../../components/ui/Icon";
import { createThemedStyles } from "../../styles/useTheme";
import { getFileIcon } from "./fileDescriptions";

export function FileIcon({
  mime,
  size = 40
}: {
  mime: string;
  size?: number;
}): ReactElement {
  return (
    <View style={[useStyles().tile, { width: size, height: size }]}>
      <Icon name={getFileIcon(mime)} size={size / 2} color="accent" />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 12,
    backgroundColor: colors.accentTint
  }
}));
