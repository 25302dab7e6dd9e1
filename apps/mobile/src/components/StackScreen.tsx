import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { MAX_COMPACT_FONT_SCALE, MIN_TARGET_SIZE } from "../styles/theme";
import { createThemedStyles } from "../styles/useTheme";
import { OfflineBanner } from "./SyncBanners";
import { IconButton } from "./ui/IconButton";
import { Screen } from "./ui/Screen";
import { Text } from "./ui/Text";

interface Props {
  /** Centered text, or an element that fills the header. */
  title: string | ReactElement;
  actions?: ReactNode;
  children: ReactNode;
}

/** The frame of a screen that opens above the tabs. */
export function StackScreen({ title, actions, children }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <Screen>
      <View style={styles.header}>
        <IconButton
          icon="arrow-left"
          label={t("common.back")}
          onPress={() => navigation.goBack()}
        />
        {typeof title === "string" ? (
          <Text
            role="heading"
            variant="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </Text>
        ) : (
          title
        )}
        <View style={styles.actions}>{actions}</View>
      </View>
      <OfflineBanner />
      {children}
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 56,
    paddingHorizontal: 4,
    borderBottomWidth: 1,
    borderBottomColor: colors.border
  },
  title: { flex: 1, textAlign: "center" },
  actions: {
    flexDirection: "row",
    alignItems: "center",
    minWidth: MIN_TARGET_SIZE
  }
}));
