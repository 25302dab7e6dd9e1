import type { Schemas } from "@trato/shared/api";
import type { TFunction } from "i18next";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Linking, Platform, StyleSheet, View } from "react-native";
import { Banner } from "../../components/ui/Banner";
import { OptionRow } from "../../components/ui/OptionRow";
import { Sheet } from "../../components/ui/Sheet";
import { useToast } from "../../components/ui/ToastProvider";
import { useServices } from "../../hooks/useServices";
import { useHasPlanFeature, useWorkspace } from "../../hooks/useWorkspace";
import type { PickedFile } from "../../platform/media";
import { GUTTER } from "../../styles/theme";
import { DocumentOptions } from "../documents/DocumentOptions";
import {
  attachDocument,
  attachPickedFile,
  type Attachment,
  type AttachmentRefusal
} from "./attachments";
import { formatFileSize } from "./fileDescriptions";

// A JPEG of this size is well under 5 MB, the smallest image limit of any channel.
const MAX_PHOTO_DIMENSION = 1600;

interface Props {
  limits: Schemas["MediaLimit"][];
  /** The most files that one selection can have. */
  maxCount: number;
  /** Receives at least one attachment. `onClose` follows. */
  onSelect: (attachments: Attachment[]) => void;
  onClose: () => void;
}

export function AttachmentSheet({
  limits,
  maxCount,
  onSelect,
  onClose
}: Props): ReactElement {
  const { t } = useTranslation();
  const { pickers } = useServices().platform.media;
  const mediaStore = useWorkspace().media;
  const hasDocuments = useHasPlanFeature("documents");
  const showToast = useToast();
  const [isChoosingDocument, setIsChoosingDocument] = useState(false);
  const [isPicking, setIsPicking] = useState(false);
  const [errorText, setErrorText] = useState("");
  const [showsCameraHint, setShowsCameraHint] = useState(false);
  const photoOptions = { maxCount, maxDimension: MAX_PHOTO_DIMENSION };

  function finishSelection(results: (Attachment | AttachmentRefusal)[]): void {
    const attachments = results.filter(result => "media" in result);
    const refusalText = results
      .filter(result => "reason" in result)
      .map(refusal => describeRefusal(t, refusal))
      .join("\n");
    if (attachments.length === 0) return setErrorText(refusalText);
    if (refusalText) showToast({ text: refusalText });
    onSelect(attachments);
    onClose();
  }

  async function takePhoto(): Promise<PickedFile[]> {
    const files = await pickers.takePhoto(photoOptions);
    // Without the permission, iOS opens a black camera, and the picker reports only a cancellation.
    setShowsCameraHint(Platform.OS === "ios" && files.length === 0);
    return files;
  }

  async function attachFiles(selection: Promise<PickedFile[]>): Promise<void> {
    setIsPicking(true);
    try {
      const files = await selection;
      // The system's document picker takes no limit.
      if (files.length > maxCount)
        return setErrorText(t("media.tooManyFiles", { count: maxCount }));
      finishSelection(
        await Promise.all(
          files.map(file => attachPickedFile(mediaStore, limits, file))
        )
      );
    } catch {
      setErrorText(t("media.pickerFailed"));
    } finally {
      setIsPicking(false);
    }
  }

  return (
    <Sheet
      title={t(isChoosingDocument ? "media.library" : "media.attachTitle")}
      onClose={onClose}
    >
      {errorText !== "" && (
        <View style={styles.banner}>
          <Banner icon="circle-alert" tone="danger" text={errorText} />
        </View>
      )}
      {isChoosingDocument ? (
        <DocumentOptions
          onSelect={document =>
            finishSelection([attachDocument(limits, document)])
          }
        />
      ) : (
        <>
          {showsCameraHint && (
            <View style={styles.banner}>
              <Banner
                icon="camera-off"
                tone="warning"
                text={t("media.cameraHint")}
                onPress={() => void Linking.openSettings()}
              />
            </View>
          )}
          {limits.some(limit => limit.kind === "image") && (
            <OptionRow
              icon="camera"
              label={t("media.camera")}
              isDisabled={isPicking}
              onPress={() => void attachFiles(takePhoto())}
            />
          )}
          <OptionRow
            icon="images"
            label={t("media.photos")}
            isDisabled={isPicking}
            onPress={() => void attachFiles(pickers.pickPhotos(photoOptions))}
          />
          <OptionRow
            icon="file"
            label={t("media.files")}
            isDisabled={isPicking}
            onPress={() => void attachFiles(pickers.pickFiles())}
          />
          {hasDocuments && (
            <OptionRow
              icon="folder-open"
              label={t("media.library")}
              isDisabled={isPicking}
              onPress={() => {
                setErrorText("");
                setIsChoosingDocument(true);
              }}
            />
          )}
        </>
      )}
    </Sheet>
  );
}

function describeRefusal(t: TFunction, refusal: AttachmentRefusal): string {
  const { fileName } = refusal;
  if (refusal.reason !== "tooLarge")
    return t(`media.refusals.${refusal.reason}`, { fileName });
  return t("media.refusals.tooLarge", {
    fileName,
    size: formatFileSize(t, refusal.size),
    maxSize: formatFileSize(t, refusal.maxSize)
  });
}

const styles = StyleSheet.create({ banner: { paddingHorizontal: GUTTER } });
