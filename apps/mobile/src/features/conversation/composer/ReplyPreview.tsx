import type { Schemas } from "@trato/shared/api";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "../../../components/ui/IconButton";
import { Text } from "../../../components/ui/Text";
import { Quote } from "../Quote";
import { useComposerStyles } from "./composerStyles";

interface Props {
  quote: Schemas["QuotedMessage"];
  contactName: string;
  isVisibleToCustomer: boolean;
  onCancel: () => void;
}

export function ReplyPreview({
  isVisibleToCustomer,
  onCancel,
  ...quoteProps
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useComposerStyles();
  return (
    <View style={styles.accessory}>
      <View style={styles.fill}>
        <Quote {...quoteProps} />
        {!isVisibleToCustomer && (
          <Text variant="caption" color="textSecondary">
            {t("conversation.quoteHidden")}
          </Text>
        )}
      </View>
      <IconButton
        icon="x"
        label={t("conversation.cancelReply")}
        onPress={onCancel}
      />
    </View>
  );
}
