import type { Records } from "@trato/shared/api";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useRecyclingState } from "@shopify/flash-list";
import { Badge } from "../../components/ui/Badge";
import { IconButton } from "../../components/ui/IconButton";
import { MenuSheet } from "../../components/ui/MenuSheet";
import { Text } from "../../components/ui/Text";
import { Touchable } from "../../components/ui/Touchable";
import { getDocumentMedia } from "../../services/media/mediaReference";
import { GUTTER } from "../../styles/theme";
import { CancelTransferButton } from "../media/CancelTransferButton";
import { FileIcon } from "../media/FileIcon";
import { FileStatus } from "../media/FileStatus";
import { useMediaActions } from "../media/useMediaActions";
import { useMediaFile } from "../media/useMediaFile";

export const DocumentRow = memo(function DocumentRow({
  document
}: {
  document: Records["document"];
}): ReactElement {
  const { t } = useTranslation();
  const media = getDocumentMedia(document);
  const isStored = useMediaFile(media).uri !== null;
  const actions = useMediaActions(media);
  const [isSheetOpen, setIsSheetOpen] = useRecyclingState(false, [document.id]);

  return (
    <View style={styles.row}>
      <Touchable
        feedback="fill"
        onPress={actions.openMedia}
        onLongPress={() => setIsSheetOpen(true)}
        style={styles.document}
      >
        <FileIcon mime={media.mime} size={48} />
        <View style={styles.texts}>
          <Text variant="title" numberOfLines={2}>
            {document.name}
          </Text>
          <FileStatus media={media} />
          {isStored && (
            <View style={styles.badge}>
              <Badge
                icon="check"
                tone="success"
                text={t("documents.availableOffline")}
              />
            </View>
          )}
        </View>
      </Touchable>
      <CancelTransferButton
        media={media}
        fallback={
          <IconButton
            icon="ellipsis-vertical"
            label={t("documents.options", { name: document.name })}
            onPress={() => setIsSheetOpen(true)}
          />
        }
      />
      {isSheetOpen && (
        <MenuSheet
          title={document.name}
          onClose={() => setIsSheetOpen(false)}
          items={[
            !isStored && {
              icon: "cloud-download",
              label: t("documents.keepOffline"),
              onPress: actions.downloadMedia
            },
            {
              icon: "share-2",
              label: t("media.share"),
              onPress: actions.shareMedia
            },
            {
              icon: "download",
              label: t("media.save"),
              onPress: actions.saveMedia
            }
          ]}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingRight: 4 },
  document: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    minHeight: 66,
    paddingLeft: GUTTER,
    paddingVertical: 8
  },
  texts: { flex: 1, gap: 3 },
  badge: { alignSelf: "flex-start" }
});
