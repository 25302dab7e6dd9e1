import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import * as z from "zod/mini";
import { StatusDot } from "../../components/StatusDot";
import { Avatar } from "../../components/ui/Avatar";
import { FormSheet } from "../../components/ui/FormSheet";
import { Group, SectionHeading } from "../../components/ui/Group";
import { Icon } from "../../components/ui/Icon";
import { IconButton } from "../../components/ui/IconButton";
import { Text } from "../../components/ui/Text";
import { TextField } from "../../components/ui/TextField";
import { useServices } from "../../hooks/useServices";
import { useCurrentUser, useWorkspace } from "../../hooks/useWorkspace";
import { GUTTER } from "../../styles/theme";
import { buildNameSchema } from "../records/fieldSchemas";
import { updateProfile } from "./profileMutations";
import { SettingsRow } from "./SettingsRow";

const STATUSES = ["online", "away", "offline"] as const;

export function ProfileSection(): ReactElement {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const user = useCurrentUser();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <Group>
        <View style={styles.profile}>
          <Avatar name={user.name} size={56} />
          <View style={styles.texts}>
            <Text variant="heading">{user.name}</Text>
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {user.email}
            </Text>
            <Text variant="caption" color="textSecondary">
              {`${t(`settings.roles.${user.role}`)} · ${workspace.getOrganization().name}`}
            </Text>
          </View>
          <IconButton
            icon="pencil"
            label={t("settings.editName")}
            onPress={() => setIsEditing(true)}
          />
        </View>
      </Group>
      {isEditing && <NameSheet onClose={() => setIsEditing(false)} />}
    </>
  );
}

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
            isChecked={status === user.status}
            icon={<StatusDot status={status} size={14} />}
            label={t(`settings.statuses.${status}`)}
            description={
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

function NameSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { name: workspace.getUser().name },
    resolver: zodResolver(z.object({ name: buildNameSchema(t) }))
  });

  const submitForm = handleSubmit(values => {
    updateProfile(workspace, values);
    onClose();
  });

  return (
    <FormSheet
      title={t("settings.editName")}
      submitLabel={t("common.save")}
      hasUnsavedInput={formState.isDirty}
      onSubmit={() => void submitForm()}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="name"
        label={t("settings.nameField")}
        autoCapitalize="words"
        autoComplete="name"
        onSubmitEditing={() => void submitForm()}
      />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  profile: {
    flexDirection: "row",
    alignItems: "center",
    padding: GUTTER,
    paddingRight: 4
  },
  texts: { flex: 1, gap: 2, marginLeft: 12 },
  check: { width: 20 }
});
