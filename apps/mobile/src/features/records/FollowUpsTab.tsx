import type { Records } from "@trato/shared/api";
import { Fragment, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LoadPlaceholder } from "../../components/LoadPlaceholder";
import { GroupRow, SectionHeading } from "../../components/ui/Group";
import { useChildList } from "../../hooks/useChildList";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import type { PagedList } from "../../hooks/useSyncedList";
import { useWorkspace } from "../../hooks/useWorkspace";
import { buildRequest } from "../../services/api/requests";
import { FollowUpFormSheet } from "../followUps/FollowUpFormSheet";
import { createFollowUp } from "../followUps/followUpMutations";
import { FollowUpDivider, FollowUpRow } from "../followUps/FollowUpRow";
import { LoadFailureNotice } from "./LoadFailureNotice";
import { PAGE_SIZE, ShowMoreButton } from "./ShowMoreButton";
import { getSubjectKeys, type Subject } from "./subject";

export function FollowUpsTab({ subject }: { subject: Subject }): ReactElement {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const now = useCurrentTime();
  const [isAdding, setIsAdding] = useState(false);
  const open = useFollowUps(subject, true);
  const completed = useFollowUps(subject, false);

  function renderRow(
    followUp: Records["follow_up"],
    index: number
  ): ReactElement {
    return (
      <Fragment key={followUp.id}>
        {index > 0 && <FollowUpDivider />}
        <FollowUpRow followUp={followUp} now={now} />
      </Fragment>
    );
  }

  return (
    <>
      <GroupRow
        isAction
        icon="plus"
        title={t("records.followUp.add")}
        onPress={() => setIsAdding(true)}
      />
      {open.items.map(renderRow)}
      <ShowMoreButton list={open} />
      {completed.items.length > 0 && (
        <SectionHeading title={t("records.followUp.completed")} />
      )}
      {completed.items.map(renderRow)}
      <ShowMoreButton list={completed} />
      {open.items.length + completed.items.length > 0 ? (
        <LoadFailureNotice source={open} />
      ) : (
        <LoadPlaceholder
          source={open}
          emptyIcon="calendar-check"
          emptyText={t("records.followUp.empty")}
        />
      )}
      {isAdding && (
        <FollowUpFormSheet
          onSave={fields => createFollowUp(workspace, subject, fields)}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}

function useFollowUps(
  subject: Subject,
  isOpen: boolean
): PagedList<Records["follow_up"]> {
  return useChildList(
    subject.id,
    {
      recordType: "follow_up",
      where:
        "payload ->> 'subject_id' = ? AND (payload ->> 'done_at' IS NULL) = ?",
      params: [subject.id, Number(isOpen)],
      orderBy: "julianday(payload ->> 'due_at'), id",
      limit: PAGE_SIZE
    },
    buildRequest("get", "/follow-ups", {
      query: { ...getSubjectKeys(subject), is_open: isOpen, limit: PAGE_SIZE }
    })
  );
}
