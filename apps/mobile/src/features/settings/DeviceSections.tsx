import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useConfirm } from "../../components/ui/ConfirmProvider";
import { Group, SectionHeading } from "../../components/ui/Group";
import { Text } from "../../components/ui/Text";
import { useToast } from "../../components/ui/ToastProvider";
import { useServices } from "../../hooks/useServices";
import { useWorkspace } from "../../hooks/useWorkspace";
import { formatFileSize } from "../media/fileDescriptions";
import { ChoiceRow, SettingsRow } from "./SettingsRow";

export function AppearanceSection(): ReactElement {
  const { t } = useTranslation();
  const { preferences } = useServices();
  const { language, theme } = useStore(preferences);
  return (
    <>
      <SectionHeading title={t("settings.appearance")} />
      <Group>
        <ChoiceRow
          icon="languages"
          label={t("settings.language")}
          value={language}
          optionLabels={{
            system: t("settings.followDevice"),
            "pt-BR": "Português (Brasil)",
            en: "English"
          }}
          onChange={value => preferences.setState({ language: value })}
        />
        <ChoiceRow
          icon="sun-moon"
          label={t("settings.theme")}
          value={theme}
          optionLabels={{
            system: t("settings.followDevice"),
            light: t("settings.lightTheme"),
            dark: t("settings.darkTheme")
          }}
          onChange={value => preferences.setState({ theme: value })}
        />
      </Group>
    </>
  );
}

export function FilesSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionHeading title={t("settings.files")} />
      <Group>
        <SettingsRow
          icon="folder"
          label={t("documents.title")}
          onPress={() => navigation.navigate("Documents")}
        />
        <StorageRow />
      </Group>
    </>
  );
}

function StorageRow(): ReactElement {
  const { t } = useTranslation();
  const { media } = useWorkspace();
  const confirmAction = useConfirm();
  const showToast = useToast();
  const byteCount = useStore(media.fileStates, () => media.getStorageSize());
  const size = formatFileSize(t, byteCount);

  function confirmClearing(): void {
    if (byteCount === 0)
      return showToast({ text: t("settings.nothingToClear") });
    confirmAction({
      title: t("settings.clearStorageTitle", { size }),
      message: t("settings.clearStorageMessage"),
      confirmLabel: t("settings.clearStorageConfirm"),
      isDestructive: true,
      onConfirm: () => void media.clearStorage()
    });
  }

  return (
    <SettingsRow
      icon="hard-drive"
      label={t("settings.storage")}
      description={t("settings.storageUsed", { size })}
      trailing={
        byteCount > 0 && (
          <Text variant="notice" color="accent">
            {t("settings.clearStorage")}
          </Text>
        )
      }
      onPress={confirmClearing}
    />
  );
}
