import { FlashList } from "@shopify/flash-list";
import type { Records } from "@trato/shared/api";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { StackScreen } from "../../components/StackScreen";
import { Icon } from "../../components/ui/Icon";
import { SearchField } from "../../components/ui/SearchField";
import { Text } from "../../components/ui/Text";
import { UpgradeNotice } from "../../components/UpgradeNotice";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import { useHasPlanFeature } from "../../hooks/useWorkspace";
import { GUTTER } from "../../styles/theme";
import { DocumentRow } from "./DocumentRow";
import { DocumentsPlaceholder } from "./DocumentsPlaceholder";
import { useDocuments } from "./useDocuments";

/** A folder's name, or a document of the folder before it. */
type ListItem = string | Records["document"];

export function DocumentsScreen(): ReactElement {
  const { t } = useTranslation();
  const hasDocuments = useHasPlanFeature("documents");
  return (
    <StackScreen title={t("documents.title")}>
      {hasDocuments ? <DocumentList /> : <UpgradeNotice />}
    </StackScreen>
  );
}

function DocumentList(): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const documents = useDocuments(query);
  const refreshProps = usePullToRefresh(documents.reload);
  const listItems = documents.items.flatMap<ListItem>((document, index) =>
    document.folder === documents.items[index - 1]?.folder
      ? [document]
      : [document.folder, document]
  );

  return (
    <>
      <View style={styles.search}>
        <SearchField
          label={t("documents.search")}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <FlashList
        data={listItems}
        keyExtractor={item => (typeof item === "string" ? item : item.id)}
        getItemType={item => typeof item}
        renderItem={({ item }) =>
          typeof item === "string" ? (
            <FolderHeading name={item} />
          ) : (
            <DocumentRow document={item} />
          )
        }
        ListEmptyComponent={
          <DocumentsPlaceholder source={documents} query={query} />
        }
        // Anchoring would hide the rows that reappear above when a search is cleared.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        {...refreshProps}
      />
    </>
  );
}

function FolderHeading({ name }: { name: string }): ReactElement {
  return (
    <View style={styles.folder}>
      <Icon name="folder" size={16} />
      <Text
        role="heading"
        variant="notice"
        color="textSecondary"
        style={styles.folderName}
      >
        {name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  search: { paddingTop: 8 },
  folder: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingTop: 16,
    paddingBottom: 4
  },
  folderName: { flex: 1 }
});
