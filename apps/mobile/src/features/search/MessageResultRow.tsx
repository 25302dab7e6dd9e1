import { useNavigation } from "@react-navigation/native";
import type { Schemas } from "@trato/shared/api";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ChannelAvatar } from "../../components/ChannelIcon";
import { GroupRow } from "../../components/ui/Group";
import { Text } from "../../components/ui/Text";
import { formatTimeOrDay } from "../../i18n/dates";
import { createThemedStyles } from "../../styles/useTheme";
import { buildSnippet } from "../conversation/buildSnippet";
import { buildExcerpt } from "./buildExcerpt";

interface Props {
  message: Schemas["ConversationMessage"];
  query: string;
  now: Date;
}

export function MessageResultRow({ message, query, now }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const snippet = buildSnippet(t, message.kind, message.body);
  return (
    <GroupRow
      leading={
        <ChannelAvatar
          name={message.contact_name}
          channelType={message.channel_type}
          size={40}
        />
      }
      title={message.contact_name}
      detail={buildExcerpt(snippet, query).map(({ text, isMatch }, index) =>
        isMatch ? (
          <Text key={index} variant="detail" style={styles.match}>
            {text}
          </Text>
        ) : (
          text
        )
      )}
      trailing={
        <Text variant="caption" color="textTertiary">
          {formatTimeOrDay(t, message.created_at, now)}
        </Text>
      }
      onPress={() =>
        navigation.navigate("Conversation", {
          conversationId: message.conversation_id,
          messageId: message.id
        })
      }
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  match: { fontWeight: "700", backgroundColor: colors.warningTint }
}));
