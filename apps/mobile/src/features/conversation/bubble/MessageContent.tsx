import type { Records } from "@trato/shared/api";
import { formatPhoneNumber } from "@trato/shared/phone";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "../../../components/ui/Text";
import { Touchable } from "../../../components/ui/Touchable";
import { MessageMedia } from "../../media/MessageMedia";
import { TemplateText } from "../../templates/TemplateContent";
import { Quote } from "../Quote";
import { useThreadScope } from "../threadContext";
import { getDetailColor } from "./bubbleStyles";
import { FormattedText } from "./FormattedText";
import { MessageCards } from "./MessageCards";

type Message = Records["message"];

const NOTICE_KINDS: Message["kind"][] = ["deleted", "unsupported", "system"];

interface Props {
  message: Message;
  onLongPress: () => void;
  /** The timestamp. It shares a line with a short text. */
  children: ReactNode;
}

export function MessageContent({
  message,
  onLongPress,
  children
}: Props): ReactElement {
  const { contactName, onShowMessage } = useThreadScope();
  const quote = message.reply_to;
  return (
    <>
      {quote && (
        <Touchable
          onPress={() => onShowMessage(quote.id)}
          onLongPress={onLongPress}
        >
          <Quote quote={quote} contactName={contactName} />
        </Touchable>
      )}
      {message.details && <MessageCards details={message.details} />}
      <MessageMedia message={message} onLongPress={onLongPress} />
      <View style={styles.lastLine}>
        <View style={styles.text}>
          <MessageText message={message} />
        </View>
        {children}
      </View>
    </>
  );
}

function MessageText({ message }: { message: Message }): ReactElement | null {
  const { t } = useTranslation();
  const { kind, body, details } = message;
  if (NOTICE_KINDS.includes(kind)) {
    const phone = details?.number_change?.new_phone;
    return (
      <Text color={getDetailColor(message)} style={styles.notice}>
        {phone
          ? t("conversation.newNumber", { phone: formatPhoneNumber(phone) })
          : t(`conversation.kinds.${kind}`)}
      </Text>
    );
  }
  if (body === null) return null;
  if (details?.template)
    return <TemplateText {...details.template} body={body} />;
  return <FormattedText text={body} />;
}

const styles = StyleSheet.create({
  lastLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-end",
    columnGap: 8
  },
  text: { flexShrink: 1, gap: 4 },
  notice: { fontStyle: "italic" }
});
