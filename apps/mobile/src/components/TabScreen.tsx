import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useCurrentUser } from "../hooks/useWorkspace";
import { GUTTER } from "../styles/theme";
import { StatusAvatar } from "./StatusDot";
import { FailedWritesBanner, OfflineBanner } from "./SyncBanners";
import { Screen } from "./ui/Screen";
import { Text } from "./ui/Text";
import { Touchable } from "./ui/Touchable";

const MIN_REGULAR_WIDTH = 360;

interface Props {
  title: string;
  /** Buttons before the avatar. */
  actions?: ReactNode;
  children: ReactNode;
}

/** The frame of a tab: its title, the avatar that opens Settings, and the sync banners. */
export function TabScreen({ title, actions, children }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const isNarrow = useWindowDimensions().width < MIN_REGULAR_WIDTH;
  return (
    <Screen hasTabBar>
      <View style={styles.header}>
        <Text
          role="heading"
          variant="display"
          numberOfLines={1}
          // The title is already large, and must fit beside three buttons.
          allowFontScaling={false}
          style={[styles.title, isNarrow && styles.narrowTitle]}
        >
          {title}
        </Text>
        {actions}
        <Touchable
          aria-label={t("settings.title")}
          aria-valuetext={t(`settings.statuses.${user.status}`)}
          onPress={() => navigation.navigate("Settings")}
          style={styles.avatar}
        >
          <StatusAvatar user={user} size={40} />
        </Touchable>
      </View>
      <OfflineBanner />
      <FailedWritesBanner />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: GUTTER,
    paddingTop: 12,
    paddingBottom: 4
  },
  title: { flex: 1 },
  narrowTitle: { fontSize: 24 },
  avatar: { alignItems: "flex-end", justifyContent: "center" }
});
