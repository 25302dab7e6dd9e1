import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListFooterButton } from "../../components/ui/ListFooterButton";
import type { PagedList } from "../../hooks/useSyncedList";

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
    <ListFooterButton label={t("records.showMore")} onPress={list.showMore} />
  );
}
