import type { Schemas } from "@trato/shared/api";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "../../components/ui/Text";
import { useRecord } from "../../hooks/useRecords";
import { useWorkspace } from "../../hooks/useWorkspace";
import { createThemedStyles } from "../../styles/useTheme";
import { buildSnippet } from "./buildSnippet";

interface Props {
  quote: Schemas["QuotedMessage"];
  contactName: string;
}

/** The message that a reply refers to. */
export function Quote({ quote, contactName }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const organization = useWorkspace().getOrganization();
  // The cached message includes an edit or a deletion that happened after the reply.
  const { direction, kind, body } = useRecord("message", quote.id) ?? quote;
  return (
    <View style={styles.quote}>
      <Text variant="notice" color="accent" numberOfLines={1}>
        {direction === "in" ? contactName : organization.name}
      </Text>
      <Text variant="caption" color="textSecondary" numberOfLines={2}>
        {buildSnippet(t, kind, body)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  quote: {
    gap: 1,
    paddingHorizontal: 8,
    paddingVertical: 6,
    borderRadius: 6,
    borderLeftWidth: 3,
    borderLeftColor: colors.accent,
    backgroundColor: colors.muted
  }
}));
