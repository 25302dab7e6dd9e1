import { isSearchableQuery } from "@trato/shared/search";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LoadPlaceholder } from "../../components/LoadPlaceholder";
import { Avatar } from "../../components/ui/Avatar";
import { GroupRow } from "../../components/ui/Group";
import { Icon } from "../../components/ui/Icon";
import { useSyncedList } from "../../hooks/useSyncedList";
import { buildRequest } from "../../services/api/requests";
import { CreateRecordRow } from "../records/CreateRecordRow";
import { formatFields } from "../records/formatFields";
import { SearchSheet } from "../search/SearchSheet";
import { SearchStatus } from "../search/SearchStatus";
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
    <SearchSheet
      title={t("records.types.company")}
      label={t("records.company.search")}
      value={text}
      onChangeText={setText}
      onClose={onClose}
    >
      <CreateRecordRow type="company" onPress={() => setIsCreating(true)} />
      {!!selectedId && (
        <GroupRow
          icon="x"
          title={t("records.company.none")}
          onPress={() => onSelect(null)}
        />
      )}
      {companies.map(company => (
        <GroupRow
          key={company.id}
          leading={<Avatar name={company.name} size={40} />}
          title={company.name}
          detail={formatFields(company).tax_id}
          trailing={
            company.id === selectedId && <Icon name="check" color="accent" />
          }
          aria-selected={company.id === selectedId}
          onPress={() => onSelect(company.id)}
        />
      ))}
      {isSearching && (
        <SearchStatus searches={[search]} hasResults={companies.length > 0} />
      )}
      {!isSearching && companies.length === 0 && (
        <LoadPlaceholder
          source={suggestions}
          emptyIcon="building-2"
          emptyText={t("records.company.empty")}
        />
      )}
    </SearchSheet>
  );
}
