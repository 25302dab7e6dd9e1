import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useConfirm } from "../../components/ui/ConfirmProvider";
import { Group, SectionHeading } from "../../components/ui/Group";
import { useToast } from "../../components/ui/ToastProvider";
import { useWorkspace } from "../../hooks/useWorkspace";
import { formatFileSize } from "../media/fileDescriptions";
import { SettingsRow } from "./SettingsRow";

export function FilesSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionHeading title={t("settings.files")} />
      <Group>
        <SettingsRow
          icon="folder"
          title={t("documents.title")}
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
      title={t("settings.clearStorage")}
      detail={t("settings.storageUsed", { size })}
      onPress={confirmClearing}
    />
  );
}
