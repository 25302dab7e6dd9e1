import type { Records, Schemas } from "@trato/shared/api";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Icon, type IconName } from "../../components/ui/Icon";
import { Text } from "../../components/ui/Text";
import { buildSnippet } from "../conversation/buildSnippet";
import { useDraft } from "../conversation/useDraft";

const DRAFT_PREVIEW_LENGTH = 60;

const KIND_ICONS: Partial<Record<Schemas["MessageKind"], IconName>> = {
  image: "image",
  audio: "mic",
  video: "video",
  file: "file-text",
  sticker: "sticker",
  location: "map-pin",
  contact_card: "contact-round",
  order: "shopping-cart",
  note: "lock",
  deleted: "ban"
};

/** A row's second line: the user's draft, or else the last message. */
export function ConversationSnippet({
  conversation
}: {
  conversation: Records["conversation"];
}): ReactElement {
  const { t } = useTranslation();
  const draftText = useDraft(conversation.id, draft =>
    (draft.isNote ? draft.noteText : draft.text)
      .trim()
      .slice(0, DRAFT_PREVIEW_LENGTH)
  );
  const kind = conversation.last_message_kind;
  const kindIcon = kind && KIND_ICONS[kind];
  const isReply =
    conversation.last_message_direction === "out" && kind !== "note";

  return (
    <>
      {draftText ? (
        <Text variant="notice" color="accent">
          {t("inbox.draft")}
        </Text>
      ) : (
        <>
          {isReply && <Icon name="reply" size={14} />}
          {kindIcon && <Icon name={kindIcon} size={14} />}
        </>
      )}
      <Text
        variant="detail"
        color="textSecondary"
        numberOfLines={1}
        style={styles.text}
      >
        {draftText
          ? buildSnippet(t, "text", draftText)
          : kind && buildSnippet(t, kind, conversation.snippet)}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
