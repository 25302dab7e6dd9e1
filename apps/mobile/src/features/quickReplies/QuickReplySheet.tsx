import type { Records } from "@trato/shared/api";
import {
  resolveVariables,
  type VariableValues
} from "@trato/shared/messageVariables";
import { filterByQuery, normalizeSearchText } from "@trato/shared/search";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ReferenceListPlaceholder } from "../../components/LoadPlaceholder";
import { EmptyState } from "../../components/ui/EmptyState";
import { SearchField } from "../../components/ui/SearchField";
import { Sheet } from "../../components/ui/Sheet";
import { Text } from "../../components/ui/Text";
import { Touchable } from "../../components/ui/Touchable";
import { useRecords } from "../../hooks/useRecords";
import { GUTTER } from "../../styles/theme";
import { buildSnippet } from "../conversation/buildSnippet";

type QuickReply = Records["quick_reply"];

interface ListProps {
  /** The text after "/" in the composer. With it, typing continues in the search field. */
  typedShortcut: string | undefined;
  variables: VariableValues;
  onSelect: (quickReply: QuickReply) => void;
}

export function QuickReplySheet({
  onClose,
  ...listProps
}: ListProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t("quickReplies.title")} onClose={onClose}>
      <QuickReplyList {...listProps} />
    </Sheet>
  );
}

function QuickReplyList({
  typedShortcut,
  variables,
  onSelect
}: ListProps): ReactElement {
  const { t } = useTranslation();
  const [editedQuery, setEditedQuery] = useState<string>();
  const query = editedQuery ?? typedShortcut ?? "";
  const quickReplies = useRecords({
    recordType: "quick_reply",
    orderBy: "payload ->> 'shortcut'"
  });
  const matches = searchQuickReplies(quickReplies, query);

  if (quickReplies.length === 0)
    return (
      <ReferenceListPlaceholder
        recordType="quick_reply"
        emptyIcon="zap"
        emptyText={t("quickReplies.empty")}
      />
    );
  return (
    <>
      <SearchField
        label={t("quickReplies.search")}
        value={query}
        onChangeText={setEditedQuery}
        autoFocus={typedShortcut !== undefined}
      />
      {matches.length === 0 && (
        <EmptyState icon="search-x" text={t("quickReplies.noMatch")} />
      )}
      {matches.map(quickReply => (
        <Touchable
          key={quickReply.id}
          feedback="fill"
          onPress={() => onSelect(quickReply)}
          style={styles.row}
        >
          <View style={styles.heading}>
            <Text variant="title" numberOfLines={2} style={styles.title}>
              {quickReply.title}
            </Text>
            <Text
              variant="notice"
              color="accent"
              numberOfLines={1}
              style={styles.shortcut}
            >
              /{quickReply.shortcut}
            </Text>
          </View>
          <Text variant="detail" color="textSecondary" numberOfLines={2}>
            {buildSnippet(
              t,
              "text",
              resolveVariables(quickReply.body, variables).text
            )}
          </Text>
        </Touchable>
      ))}
    </>
  );
}

/** Matches shortcuts and titles, ignoring accents. Shortcuts that start with `query` come first. */
function searchQuickReplies(
  quickReplies: QuickReply[],
  query: string
): QuickReply[] {
  const text = normalizeSearchText(query).replace(/^\//, "");
  const hasPrefix = (item: QuickReply): boolean =>
    normalizeSearchText(item.shortcut).startsWith(text);
  const matches = filterByQuery(quickReplies, text, item => [
    item.shortcut,
    item.title
  ]);
  return [
    ...matches.filter(hasPrefix),
    ...matches.filter(item => !hasPrefix(item))
  ];
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: GUTTER, paddingVertical: 10 },
  heading: { flexDirection: "row", alignItems: "baseline", gap: 8 },
  title: { flex: 1 },
  shortcut: { maxWidth: "40%" }
});
