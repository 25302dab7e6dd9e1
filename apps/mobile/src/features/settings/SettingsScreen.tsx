import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { version } from "../../../package.json";
import { StackScreen } from "../../components/StackScreen";
import { Button } from "../../components/ui/Button";
import { useConfirm } from "../../components/ui/ConfirmProvider";
import { Text } from "../../components/ui/Text";
import { useServices } from "../../hooks/useServices";
import { useWorkspace } from "../../hooks/useWorkspace";
import { GUTTER } from "../../styles/theme";
import { AppearanceSection } from "./AppearanceSection";
import { AvailabilitySection } from "./AvailabilitySection";
import { FilesSection } from "./FilesSection";
import { NotificationSection } from "./NotificationSection";
import { ProfileSection } from "./ProfileSection";

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { session } = useServices();
  const { outbox } = useWorkspace();
  const confirmAction = useConfirm();

  function confirmSignOut(): void {
    const count = outbox.entries
      .getState()
      .filter(entry => entry.onRejection !== "ignore").length;
    confirmAction({
      title: t("settings.signOutTitle"),
      message:
        count > 0
          ? t("settings.signOutUnsent", { count })
          : t("settings.signOutMessage"),
      confirmLabel: t("auth.signOut"),
      isDestructive: true,
      onConfirm: () => void session.signOut()
    });
  }

  return (
    <StackScreen title={t("settings.title")}>
      <ScrollView contentContainerStyle={styles.content}>
        <ProfileSection />
        <AvailabilitySection />
        <NotificationSection />
        <AppearanceSection />
        <FilesSection />
        <View style={styles.footer}>
          <Button
            variant="danger"
            label={t("auth.signOut")}
            onPress={confirmSignOut}
          />
          <Text variant="caption" color="textTertiary" style={styles.version}>
            {t("settings.version", { version })}
          </Text>
        </View>
      </ScrollView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: GUTTER },
  footer: { gap: GUTTER, paddingHorizontal: GUTTER, paddingTop: 24 },
  version: { textAlign: "center" }
});
