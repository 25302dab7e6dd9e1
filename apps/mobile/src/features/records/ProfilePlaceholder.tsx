import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LoadPlaceholder } from "../../components/LoadPlaceholder";
import { StackScreen } from "../../components/StackScreen";
import type { Reloadable } from "../../hooks/useSyncedList";

interface Props {
  title: string;
  source: Reloadable;
}

/** The screen of a lead, company or contact that is not cached. */
export function ProfilePlaceholder({ title, source }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen title={title}>
      <LoadPlaceholder
        source={source}
        emptyIcon="search-x"
        emptyText={t("errors.not_found")}
      />
    </StackScreen>
  );
}
