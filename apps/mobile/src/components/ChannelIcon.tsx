import { MaterialDesignIcons } from "@react-native-vector-icons/material-design-icons/static";
import type { Schemas } from "@trato/shared/api";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CHANNEL_COLORS } from "../styles/theme";
import { createThemedStyles, useTheme } from "../styles/useTheme";
import { Avatar } from "./ui/Avatar";

const LOGO_NAMES = {
  whatsapp: "whatsapp",
  instagram: "instagram",
  messenger: "facebook-messenger",
  webchat: "web"
} as const;

interface Props {
  channelType: Schemas["ChannelType"];
  size: number;
}

export function ChannelIcon({ channelType, size }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const circle = {
    width: size,
    height: size,
    backgroundColor: CHANNEL_COLORS[channelType]
  };
  return (
    <View
      role="img"
      aria-label={t(`inbox.channelTypes.${channelType}`)}
      style={[useStyles().circle, circle]}
    >
      <MaterialDesignIcons
        aria-hidden
        name={LOGO_NAMES[channelType]}
        size={size * 0.68}
        color={colors.onAvatar}
      />
    </View>
  );
}

/** A contact's avatar with the channel's logo on its corner. */
export function ChannelAvatar({
  name,
  channelType,
  size
}: Props & { name: string }): ReactElement {
  return (
    <View>
      <Avatar name={name} size={size} />
      <View style={useStyles().corner}>
        <ChannelIcon channelType={channelType} size={Math.round(size * 0.4)} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  circle: { alignItems: "center", justifyContent: "center", borderRadius: 999 },
  corner: {
    position: "absolute",
    right: -4,
    bottom: -3,
    padding: 2,
    borderRadius: 999,
    backgroundColor: colors.background
  }
}));
