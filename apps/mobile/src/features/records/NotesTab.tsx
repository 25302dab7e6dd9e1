import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LoadPlaceholder } from "../../components/LoadPlaceholder";
import { GroupRow } from "../../components/ui/Group";
import { useChildList } from "../../hooks/useChildList";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { buildRequest } from "../../services/api/requests";
import { LoadFailureNotice } from "./LoadFailureNotice";
import { NoteRow } from "./NoteRow";
import { NoteSheet } from "./NoteSheet";
import { PAGE_SIZE, ShowMoreButton } from "./ShowMoreButton";
import { buildSubjectFilter, getSubjectKeys, type Subject } from "./subject";

export function NotesTab({ subject }: { subject: Subject }): ReactElement {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const [isAdding, setIsAdding] = useState(false);
  const notes = useChildList(
    subject.id,
    {
      recordType: "note",
      ...buildSubjectFilter(subject.id),
      orderBy: "julianday(payload ->> 'created_at') DESC, id DESC",
      limit: PAGE_SIZE
    },
    buildRequest("get", "/notes", {
      query: { ...getSubjectKeys(subject), limit: PAGE_SIZE }
    })
  );
  return (
    <>
      <GroupRow
        isAction
        icon="plus"
        title={t("records.note.add")}
        onPress={() => setIsAdding(true)}
      />
      {notes.items.map(note => (
        <NoteRow key={note.id} subject={subject} note={note} now={now} />
      ))}
      {notes.items.length > 0 ? (
        <LoadFailureNotice source={notes} />
      ) : (
        <LoadPlaceholder
          source={notes}
          emptyIcon="sticky-note"
          emptyText={t("records.note.empty")}
        />
      )}
      <ShowMoreButton list={notes} />
      {isAdding && (
        <NoteSheet subject={subject} onClose={() => setIsAdding(false)} />
      )}
    </>
  );
}
