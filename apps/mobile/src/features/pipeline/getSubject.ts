import type { Records } from "@trato/shared/api";
import type { Subject } from "../records/subject";

export function getSubject(record: Records["card" | "follow_up"]): Subject {
  return {
    type: record.subject_type,
    id: record.subject_id,
    name: record.subject_name
  };
}
