import { isSearchableQuery } from "@trato/shared/search";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LoadPlaceholder } from "../../components/LoadPlaceholder";
import { OptionRow } from "../../components/ui/OptionRow";
import { SearchField } from "../../components/ui/SearchField";
import { Sheet } from "../../components/ui/Sheet";
import { useSyncedList } from "../../hooks/useSyncedList";
import { buildRequest } from "../../services/api/requests";
import { formatFields } from "../records/formatFields";
import { useRecordSearch } from "../search/useRecordSearch";
import { CompanyFormSheet } from "./CompanyFormSheet";

const SUGGESTION_COUNT = 20;

interface Props {
  selectedId: string | null;
  onSelect: (companyId: string | null) => void;
  onClose: () => void;
}

export function CompanyPickerSheet({
  selectedId,
  onSelect,
  onClose
}: Props): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const [isCreating, setIsCreating] = useState(false);
  const search = useRecordSearch(text);
  const suggestions = useSyncedList(
    {
      recordType: "company",
      orderBy: "payload ->> 'name' COLLATE NOCASE",
      limit: SUGGESTION_COUNT
    },
    buildRequest("get", "/companies", { query: { limit: SUGGESTION_COUNT } })
  );
  const isSearching = isSearchableQuery(text);
  const companies = isSearching ? search.companies : suggestions.items;

  if (isCreating) {
    return (
      <CompanyFormSheet
        initialName={text.trim()}
        onCreated={company => onSelect(company.id)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={t("records.types.company")} onClose={onClose}>
      <SearchField
        label={t("records.company.search")}
        value={text}
        onChangeText={setText}
      />
      <OptionRow
        icon="plus"
        label={t("records.company.create")}
        onPress={() => setIsCreating(true)}
      />
      {!!selectedId && (
        <OptionRow
          icon="x"
          label={t("records.company.none")}
          onPress={() => onSelect(null)}
        />
      )}
      {companies.map(company => (
        <OptionRow
          key={company.id}
          icon="building-2"
          label={company.name}
          description={formatFields(company).tax_id}
          isSelected={company.id === selectedId}
          onPress={() => onSelect(company.id)}
        />
      ))}
      {companies.length === 0 && (
        <LoadPlaceholder
          source={isSearching ? search : suggestions}
          emptyIcon="building-2"
          emptyText={t("records.company.notFound")}
        />
      )}
    </Sheet>
  );
}
