import type { Records } from "@trato/shared/api";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";
import { useConfirm } from "../../components/ui/ConfirmProvider";
import { IconButton } from "../../components/ui/IconButton";
import { Text } from "../../components/ui/Text";
import { useIsUnsent } from "../../hooks/useIsUnsent";
import { useRecord } from "../../hooks/useRecords";
import { useWorkspace } from "../../hooks/useWorkspace";
import { formatDayAndTime } from "../../i18n/dates";
import { GUTTER, MIN_TARGET_SIZE } from "../../styles/theme";
import { FailedEditBanner } from "./FailedEditBanner";
import { joinDetails } from "./formatFields";
import { NoteBody } from "./NoteBody";
import { deleteNote } from "./noteMutations";
import { NoteSheet } from "./NoteSheet";
import type { Subject } from "./subject";

interface Props {
  subject: Subject;
  note: Records["note"];
  now: Date;
}

export function NoteRow({ subject, note, now }: Props): ReactElement {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const confirmAction = useConfirm();
  const [isEditing, setIsEditing] = useState(false);
  const author = useRecord("user", note.author_id);
  const isUnsent = useIsUnsent(note.id);
  const openForm = (): void => setIsEditing(true);

  function confirmDeletion(): void {
    confirmAction({
      title: t("records.note.deleteTitle"),
      message: t("records.note.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
      onConfirm: () => deleteNote(workspace, note)
    });
  }

  return (
    <View>
      <Divider horizontalInset />
      <View style={styles.header}>
        <Text variant="caption" color="textTertiary" style={styles.byline}>
          {joinDetails([
            author?.name,
            formatDayAndTime(t, note.created_at, now),
            isUnsent && t("records.note.unsent")
          ])}
        </Text>
        {note.author_id === workspace.getUser().id && (
          <>
            <IconButton
              icon="pencil"
              label={t("records.note.edit")}
              onPress={openForm}
            />
            <IconButton
              icon="trash-2"
              label={t("records.note.delete")}
              onPress={confirmDeletion}
            />
          </>
        )}
      </View>
      <NoteBody text={note.body} />
      <FailedEditBanner recordId={note.id} onReview={openForm} />
      {isEditing && (
        <NoteSheet
          subject={subject}
          note={note}
          onClose={() => setIsEditing(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: MIN_TARGET_SIZE,
    paddingLeft: GUTTER,
    paddingRight: 4
  },
  byline: { flex: 1, marginVertical: 8 }
});
