import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../components/ui/Button";
import type { PagedList } from "../../hooks/useSyncedList";
import { GUTTER } from "../../styles/theme";

/** The page size of every list within a profile. */
export const PAGE_SIZE = 30;

export function ShowMoreButton({
  list
}: {
  list: PagedList<unknown>;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!list.hasMore) return null;
  return (
    <View style={styles.footer}>
      <Button
        isCompact
        variant="neutral"
        label={t("records.showMore")}
        onPress={list.showMore}
      />
    </View>
  );
}

const styles = StyleSheet.create({ footer: { padding: GUTTER } });
