import type { Records } from "@trato/shared/api";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useWorkspace } from "../../hooks/useWorkspace";
import { truncateName } from "../records/formatFields";
import { getSubject } from "../records/subject";
import { useProfileToast } from "../records/useProfileToast";
import { useCardStage } from "./usePipelines";

/** Replaces the outbox's plain toast for a card's 409 with one that links to the server's card. */
export function useRejectedCardToast(): void {
  const { t } = useTranslation();
  const showProfileToast = useProfileToast();
  const revertedWrite = useStore(useWorkspace().outbox.lastRevertedWrite);
  const handledWriteRef = useRef(revertedWrite);
  const card =
    revertedWrite?.entry.recordType === "card"
      ? (revertedWrite.error.problem.current as Records["card"] | undefined)
      : undefined;
  const stage = useCardStage(card);

  useEffect(() => {
    if (!card || revertedWrite === handledWriteRef.current) return;
    handledWriteRef.current = revertedWrite;
    const errorCode = revertedWrite?.error.code;
    const subject = getSubject(card);
    if (errorCode === "already_in_pipeline")
      showProfileToast(t("errors.already_in_pipeline"), subject);
    if (errorCode === "version_conflict" && stage)
      showProfileToast(
        t("pipeline.conflict", {
          name: truncateName(subject.name),
          stage: truncateName(stage.name)
        }),
        subject
      );
  }, [revertedWrite, card, stage, showProfileToast, t]);
}
