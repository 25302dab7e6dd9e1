import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { AttachmentPreview } from "../../media/AttachmentPreview";
import type { Attachment } from "../../media/attachments";

interface Props {
  attachments: Attachment[];
  onChange: (attachments: Attachment[]) => void;
}

export function AttachmentStrip({
  attachments,
  onChange
}: Props): ReactElement | null {
  if (attachments.length === 0) return null;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {attachments.map(attachment => (
        <View key={attachment.media.id} style={styles.item}>
          <AttachmentPreview
            attachment={attachment}
            onRemove={() =>
              onChange(attachments.filter(item => item !== attachment))
            }
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginTop: 10, marginHorizontal: 10 },
  content: { gap: 6 },
  item: { width: 210 }
});
