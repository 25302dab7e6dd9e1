import type { Records } from "@trato/shared/api";

export function isOverdue(followUp: Records["follow_up"], now: Date): boolean {
  return followUp.done_at === null && new Date(followUp.due_at) < now;
}
