import type { Records } from "@trato/shared/api";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useToast } from "../../components/ui/ToastProvider";
import type { PagedList } from "../../hooks/useSyncedList";
import { describeError } from "../../i18n/describeError";

const HIGHLIGHT_DURATION_MS = 4000;

/**
 * Loads older pages until `thread` has the message `targetId`, and returns whether it has.
 * Calls `clearTarget` when the highlight ends, or when the message cannot be loaded.
 */
export function useTargetMessage(
  thread: PagedList<Records["message"]>,
  targetId: string | undefined,
  clearTarget: () => void
): boolean {
  const { t } = useTranslation();
  const showToast = useToast();
  const { isLoading, errorCode, hasMore, showMore } = thread;
  // During a load, the cache can hold the target without the messages that follow it.
  const isLoaded =
    !isLoading && thread.items.some(message => message.id === targetId);

  useEffect(() => {
    if (targetId === undefined || isLoaded || isLoading) return;
    if (hasMore) return showMore();
    clearTarget();
    showToast({
      text: errorCode
        ? describeError(t, errorCode)
        : t("conversation.messageNotFound")
    });
  });

  useEffect(() => {
    if (!isLoaded) return;
    const timer = setTimeout(() => clearTarget(), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isLoaded, targetId, clearTarget]);

  return isLoaded;
}
