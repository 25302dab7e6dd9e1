import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { Banner } from "../../components/ui/Banner";
import { Group, SectionHeading } from "../../components/ui/Group";
import { Spinner } from "../../components/ui/Spinner";
import { useToast } from "../../components/ui/ToastProvider";
import { useServices } from "../../hooks/useServices";
import { useCurrentUser, useWorkspace } from "../../hooks/useWorkspace";
import { describeError } from "../../i18n/describeError";
import { getErrorCode } from "../../services/api/errors";
import { buildRequest } from "../../services/api/requests";
import { GUTTER } from "../../styles/theme";
import { updateProfile } from "./profileMutations";
import { SettingsRow, SwitchRow } from "./SettingsRow";

const TOGGLES = [
  { field: "notify_new_message", icon: "message-circle" },
  { field: "notify_assignment", icon: "user-check" },
  { field: "notify_follow_up_due", icon: "alarm-clock" }
] as const;

export function NotificationSection(): ReactElement {
  const { t } = useTranslation();
  const { notifications, platform } = useServices();
  const workspace = useWorkspace();
  const user = useCurrentUser();
  const { isPermitted } = useStore(notifications.device);
  const { hasGateway } = useStore(notifications.delivery);
  const lacksBackgroundDelivery =
    platform.push.platform === "ios" && hasGateway === false;

  return (
    <>
      <SectionHeading title={t("settings.notifications")} />
      {isPermitted === false && (
        <View style={styles.banner}>
          <Banner
            tone="danger"
            icon="bell-off"
            text={t("settings.permissionDenied")}
            onPress={() => void platform.push.openSystemSettings()}
          />
        </View>
      )}
      {isPermitted && lacksBackgroundDelivery && (
        <View style={styles.banner}>
          <Banner
            tone="warning"
            icon="triangle-alert"
            text={t("settings.noBackgroundDelivery")}
          />
        </View>
      )}
      <Group>
        {TOGGLES.map(({ field, icon }) => (
          <SwitchRow
            key={field}
            icon={icon}
            title={t(`settings.toggles.${field}`)}
            isOn={user[field]}
            onChange={isOn => updateProfile(workspace, { [field]: isOn })}
          />
        ))}
        {isPermitted && <TestNotificationRow />}
      </Group>
    </>
  );
}

function TestNotificationRow(): ReactElement {
  const { t } = useTranslation();
  const { api } = useWorkspace();
  const showToast = useToast();
  const [isSending, setIsSending] = useState(false);

  // Not through the outbox: a test that arrives hours later proves nothing.
  async function sendTestNotification(): Promise<void> {
    if (isSending) return;
    setIsSending(true);
    try {
      await api.sendRequest(buildRequest("post", "/notifications/test", {}));
      showToast({ text: t("settings.testSent") });
    } catch (error) {
      showToast({ text: describeError(t, getErrorCode(error)) });
    }
    setIsSending(false);
  }

  return (
    <SettingsRow
      icon="bell-ring"
      title={t("settings.sendTest")}
      trailing={isSending && <Spinner />}
      onPress={() => void sendTestNotification()}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: GUTTER, marginBottom: 6 }
});
