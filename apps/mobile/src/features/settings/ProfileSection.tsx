import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import * as z from "zod/mini";
import { Avatar } from "../../components/ui/Avatar";
import { FormSheet } from "../../components/ui/FormSheet";
import { Group } from "../../components/ui/Group";
import { IconButton } from "../../components/ui/IconButton";
import { Text } from "../../components/ui/Text";
import { TextField } from "../../components/ui/TextField";
import { useCurrentUser, useWorkspace } from "../../hooks/useWorkspace";
import { GUTTER } from "../../styles/theme";
import { buildNameSchema } from "../records/fieldSchemas";
import { updateProfile } from "./profileMutations";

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
            <Text variant="heading" numberOfLines={2}>
              {user.name}
            </Text>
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
        autoFocus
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
  texts: { flex: 1, gap: 2, marginLeft: 12 }
});
