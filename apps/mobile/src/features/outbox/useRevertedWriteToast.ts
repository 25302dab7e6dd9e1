import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useToast } from "../../components/ui/ToastProvider";
import { useWorkspace } from "../../hooks/useWorkspace";
import { describeError } from "../../i18n/describeError";

/** Tells the user why a change of theirs snapped back. */
export function useRevertedWriteToast(): void {
  const { t } = useTranslation();
  const { outbox } = useWorkspace();
  const showToast = useToast();
  useEffect(
    () =>
      outbox.lastRevertedWrite.subscribe(revertedWrite => {
        if (revertedWrite)
          showToast({ text: describeError(t, revertedWrite.error.code) });
      }),
    [outbox, showToast, t]
  );
}
