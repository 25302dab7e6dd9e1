import type { Records, Schemas } from "@trato/shared/api";
import type { LocalChange } from "../../data/localChanges";
import type { Workspace } from "../../services/workspace";

/** The lead or company that a card, note, follow-up or activity belongs to. */
export interface Subject {
  type: Schemas["SubjectType"];
  id: string;
  name: string;
}

export function getSubject(record: Records["card" | "follow_up"]): Subject {
  return {
    type: record.subject_type,
    id: record.subject_id,
    name: record.subject_name
  };
}

export function getSubjectKeys(subject: Subject): {
  subject_type: Subject["type"];
  subject_id: string;
} {
  return { subject_type: subject.type, subject_id: subject.id };
}

/** Returns the part of a cache query that selects the records of one subject. */
export function buildSubjectFilter(subjectId: string): {
  where: string;
  params: string[];
} {
  return { where: "payload ->> 'subject_id' = ?", params: [subjectId] };
}

/** Returns the changes that show a subject's new `name` on its cards and follow-ups. */
export function listRenameChanges(
  { cache }: Workspace,
  subjectId: string,
  name: string | undefined
): LocalChange[] {
  if (name === undefined) return [];
  return (["card", "follow_up"] as const).flatMap(recordType =>
    cache
      .listRecords({ recordType, ...buildSubjectFilter(subjectId) })
      .map(({ id }) => ({
        action: "update" as const,
        recordType,
        id,
        fields: { subject_name: name }
      }))
  );
}
