import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { StackScreen } from "../../components/StackScreen";
import { Avatar } from "../../components/ui/Avatar";
import { Button } from "../../components/ui/Button";
import { useConfirm } from "../../components/ui/ConfirmProvider";
import { Text } from "../../components/ui/Text";
import { useServices } from "../../hooks/useServices";
import { useCurrentUser, useWorkspace } from "../../hooks/useWorkspace";
import { GUTTER } from "../../styles/theme";

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { session } = useServices();
  const { outbox } = useWorkspace();
  const user = useCurrentUser();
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
        <View style={styles.profile}>
          <Avatar name={user.name} size={72} />
          <Text variant="heading">{user.name}</Text>
          <Text variant="detail" color="textSecondary">
            {user.email}
          </Text>
        </View>
        <Button
          variant="danger"
          label={t("auth.signOut")}
          onPress={confirmSignOut}
        />
      </ScrollView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 24, padding: GUTTER },
  profile: { alignItems: "center", gap: 6 }
});
