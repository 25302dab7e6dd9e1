import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { LoadPlaceholder } from "../../components/LoadPlaceholder";
import { EmptyState } from "../../components/ui/EmptyState";
import { Spinner } from "../../components/ui/Spinner";
import type { Reloadable } from "../../hooks/useSyncedList";
import { useIsOffline } from "../../hooks/useWorkspace";

interface Props {
  searches: Reloadable[];
  hasResults: boolean;
}

/** Follows the results, and says why they are empty or may be incomplete. */
export function SearchStatus({
  searches,
  hasResults
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const source: Reloadable = {
    isLoading: searches.some(search => search.isLoading),
    errorCode: searches.find(search => search.errorCode)?.errorCode ?? null,
    async reload() {
      await Promise.all(searches.map(search => search.reload()));
    }
  };

  if (isOffline)
    return (
      <EmptyState
        icon="cloud-off"
        text={t(hasResults ? "search.offlineResults" : "search.offlineEmpty")}
      />
    );
  if (!hasResults || source.errorCode)
    return (
      <LoadPlaceholder
        source={source}
        emptyIcon="search-x"
        emptyText={t("search.empty")}
      />
    );
  if (!source.isLoading) return null;
  return <Spinner aria-label={t("common.loading")} style={styles.spinner} />;
}

const styles = StyleSheet.create({ spinner: { padding: 16 } });
