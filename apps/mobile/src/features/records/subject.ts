import type { Schemas } from "@trato/shared/api";

/** The lead or company that a card, note, follow-up or activity belongs to. */
export interface Subject {
  type: Schemas["SubjectType"];
  id: string;
  name: string;
}
