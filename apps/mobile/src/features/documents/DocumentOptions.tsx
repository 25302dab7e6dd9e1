import type { Records } from "@trato/shared/api";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../components/ui/EmptyState";
import { OptionRow } from "../../components/ui/OptionRow";
import { SearchField } from "../../components/ui/SearchField";
import { getDocumentMedia } from "../../services/media/mediaReference";
import { describeFile } from "../media/fileDescriptions";
import { FileIcon } from "../media/FileIcon";
import { DocumentsPlaceholder } from "./DocumentsPlaceholder";
import { useDocuments } from "./useDocuments";

// A sheet does not virtualize its rows.
const MAX_ROW_COUNT = 30;

/** The library as a searchable choice inside a sheet. */
export function DocumentOptions({
  onSelect
}: {
  onSelect: (document: Records["document"]) => void;
}): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const documents = useDocuments(query);

  return (
    <>
      <SearchField
        label={t("documents.search")}
        value={query}
        onChangeText={setQuery}
      />
      {documents.items.slice(0, MAX_ROW_COUNT).map(document => (
        <OptionRow
          key={document.id}
          leading={<FileIcon mime={document.mime} />}
          label={document.name}
          description={`${describeFile(t, getDocumentMedia(document))} · ${document.folder}`}
          onPress={() => onSelect(document)}
        />
      ))}
      {documents.items.length === 0 && (
        <DocumentsPlaceholder source={documents} query={query} />
      )}
      {documents.items.length > MAX_ROW_COUNT && (
        <EmptyState icon="search" text={t("documents.searchForMore")} />
      )}
    </>
  );
}
