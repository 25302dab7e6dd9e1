import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { StatusDot } from "../../components/StatusDot";
import { Group, IconTile, SectionHeading } from "../../components/ui/Group";
import { Icon } from "../../components/ui/Icon";
import { useServices } from "../../hooks/useServices";
import { useCurrentUser, useWorkspace } from "../../hooks/useWorkspace";
import { updateProfile } from "./profileMutations";
import { SettingsRow } from "./SettingsRow";

const STATUSES = ["online", "away", "offline"] as const;

export function AvailabilitySection(): ReactElement {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const user = useCurrentUser();
  const { platform } = useServices().platform.push;
  return (
    <>
      <SectionHeading title={t("settings.availability")} />
      <Group>
        {STATUSES.map(status => (
          <SettingsRow
            key={status}
            role="radio"
            aria-checked={status === user.status}
            leading={
              <IconTile icon={<StatusDot status={status} size={14} />} />
            }
            title={t(`settings.statuses.${status}`)}
            detail={
              status === "offline"
                ? t(`settings.offlineEffects.${platform}`)
                : t(`settings.statusEffects.${status}`)
            }
            trailing={
              <View style={styles.check}>
                {status === user.status && <Icon name="check" color="accent" />}
              </View>
            }
            onPress={() => updateProfile(workspace, { status })}
          />
        ))}
      </Group>
    </>
  );
}

const styles = StyleSheet.create({ check: { width: 20 } });
