import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LoadPlaceholder } from "../../components/LoadPlaceholder";
import { EmptyState } from "../../components/ui/EmptyState";
import type { Reloadable } from "../../hooks/useSyncedList";

interface Props {
  source: Reloadable;
  query: string;
}

export function DocumentsPlaceholder({ source, query }: Props): ReactElement {
  const { t } = useTranslation();
  return query.trim() !== "" && !source.isLoading ? (
    <EmptyState icon="search-x" text={t("documents.noResults")} />
  ) : (
    <LoadPlaceholder
      source={source}
      emptyIcon="folder-open"
      emptyText={t("documents.empty")}
    />
  );
}
