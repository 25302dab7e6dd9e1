import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../components/ui/Button";
import type { SyncedList } from "../../hooks/useSyncedList";
import { GUTTER } from "../../styles/theme";

export const PAGE_SIZE = 30;

/** Follows a `list` whose last page of PAGE_SIZE rows is full, and shows its next page. */
export function ShowMoreButton({
  list
}: {
  list: SyncedList<unknown>;
}): ReactElement | null {
  const { t } = useTranslation();
  const [rowCountAtLastPress, setRowCountAtLastPress] = useState(0);
  const rowCount = list.items.length;
  if (rowCount === 0 || rowCount % PAGE_SIZE !== 0) return null;
  const wasNextPageRequested = rowCount === rowCountAtLastPress;
  if (wasNextPageRequested && !list.isLoading && list.errorCode === null)
    return null;

  function showMore(): void {
    setRowCountAtLastPress(rowCount);
    if (wasNextPageRequested) void list.reload();
    else list.showMore();
  }

  return (
    <View style={styles.footer}>
      <Button
        isCompact
        variant="neutral"
        label={t(
          wasNextPageRequested && list.errorCode
            ? "common.retry"
            : "records.showMore"
        )}
        isLoading={wasNextPageRequested && list.isLoading}
        onPress={showMore}
      />
    </View>
  );
}

const styles = StyleSheet.create({ footer: { padding: GUTTER } });
