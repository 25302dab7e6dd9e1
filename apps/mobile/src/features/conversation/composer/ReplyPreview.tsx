import type { Schemas } from "@trato/shared/api";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconButton } from "../../../components/ui/IconButton";
import { Text } from "../../../components/ui/Text";
import { Quote } from "../Quote";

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
  return (
    <View style={styles.preview}>
      <View style={styles.quote}>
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

const styles = StyleSheet.create({
  preview: {
    flexDirection: "row",
    alignItems: "center",
    paddingTop: 10,
    paddingLeft: 10
  },
  quote: { flex: 1, gap: 4 }
});
