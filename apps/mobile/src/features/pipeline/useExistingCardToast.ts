import type { Records } from "@trato/shared/api";
import { useCallback, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useToast } from "../../components/ui/ToastProvider";
import { useWorkspace } from "../../hooks/useWorkspace";
import { getSubject } from "../records/subject";
import { useOpenProfile } from "../records/useOpenProfile";

/** Returns the function that shows "Already in this pipeline" with a link to the existing card. */
export function useExistingCardToast(): (card: Records["card"]) => void {
  const { t } = useTranslation();
  const showToast = useToast();
  const openProfile = useOpenProfile();
  return useCallback(
    card =>
      showToast({
        text: t("errors.already_in_pipeline"),
        action: {
          label: t("common.open"),
          onPress: () => openProfile(getSubject(card))
        }
      }),
    [t, showToast, openProfile]
  );
}

/** Replaces the outbox's plain toast for a 409 `already_in_pipeline` with the one that has a link. */
export function useRejectedCardToast(): void {
  const showExistingCard = useExistingCardToast();
  const revertedWrite = useStore(useWorkspace().outbox.lastRevertedWrite);
  const handledWriteRef = useRef(revertedWrite);

  useEffect(() => {
    if (revertedWrite === handledWriteRef.current) return;
    handledWriteRef.current = revertedWrite;
    if (revertedWrite?.error.code === "already_in_pipeline") {
      showExistingCard(revertedWrite.error.problem.current as Records["card"]);
    }
  }, [revertedWrite, showExistingCard]);
}
