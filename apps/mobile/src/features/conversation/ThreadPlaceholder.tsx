import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { LoadPlaceholder } from "../../components/LoadPlaceholder";
import { Spinner } from "../../components/ui/Spinner";
import type { Reloadable } from "../../hooks/useSyncedList";
import { GUTTER } from "../../styles/theme";
import { createThemedStyles } from "../../styles/useTheme";

/** The state of a thread without messages, on a card: the wallpaper gives too little contrast. */
export function ThreadPlaceholder({
  thread
}: {
  thread: Reloadable;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <View style={styles.card}>
        <LoadPlaceholder
          source={thread}
          emptyIcon="message-circle"
          emptyText={t("conversation.empty")}
          loadingIndicator={
            <Spinner aria-label={t("common.loading")} style={styles.spinner} />
          }
        />
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: GUTTER
  },
  card: { maxWidth: "100%", borderRadius: 24, backgroundColor: colors.surface },
  spinner: { margin: 12 }
}));
