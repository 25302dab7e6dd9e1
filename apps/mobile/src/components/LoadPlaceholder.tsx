import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Reloadable } from "../hooks/useSyncedList";
import { useIsOffline } from "../hooks/useWorkspace";
import { describeError } from "../i18n/describeError";
import { EmptyState } from "./ui/EmptyState";
import { ErrorState } from "./ui/ErrorState";
import type { IconName } from "./ui/Icon";
import { Skeleton } from "./ui/Skeleton";
import { useReferenceList, type ReferenceType } from "./useReferenceList";

interface Props {
  source: Reloadable;
  emptyIcon: IconName;
  emptyText: string;
  /** Replaces the skeleton where the content is not a list of rows. */
  loadingIndicator?: ReactElement;
}

/** What a screen shows when it has no rows: its loading, offline, error or empty state. */
export function LoadPlaceholder({
  source,
  emptyIcon,
  emptyText,
  loadingIndicator
}: Props): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { isLoading, errorCode, reload } = source;
  if (!isLoading && errorCode === null)
    return <EmptyState icon={emptyIcon} text={emptyText} />;
  if (isOffline)
    return <EmptyState icon="cloud-off" text={t("common.offlineEmpty")} />;
  if (errorCode === null) return loadingIndicator ?? <Skeleton />;
  return (
    <ErrorState
      text={describeError(t, errorCode)}
      onRetry={() => void reload()}
    />
  );
}

/** The LoadPlaceholder of a reference list, whose request at sign-in can be pending or have failed. */
export function ReferenceListPlaceholder({
  recordType,
  ...props
}: Omit<Props, "source"> & { recordType: ReferenceType }): ReactElement {
  return <LoadPlaceholder source={useReferenceList(recordType)} {...props} />;
}
