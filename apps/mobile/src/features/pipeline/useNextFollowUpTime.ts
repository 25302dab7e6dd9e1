import type { Records } from "@trato/shared/api";
import { min } from "date-fns/min";
import { useRecords } from "../../hooks/useRecords";

/** Returns `card.next_follow_up_at`, adjusted for the follow-ups that the outbox changes. */
export function useNextFollowUpTime(card: Records["card"]): Date | null {
  const openFollowUps = useRecords({
    recordType: "follow_up",
    where: "payload ->> 'subject_id' = ? AND payload ->> 'done_at' IS NULL",
    params: [card.subject_id]
  });
  const [editedNextFollowUp] = useRecords({
    recordType: "follow_up",
    where: `payload ->> 'subject_id' = ? AND local_payload IS NOT NULL
            AND julianday(server_payload ->> 'due_at') = julianday(?)`,
    params: [card.subject_id, card.next_follow_up_at]
  });
  const dueTimes = openFollowUps.map(followUp => followUp.due_at);
  if (card.next_follow_up_at && !editedNextFollowUp)
    dueTimes.push(card.next_follow_up_at);
  return dueTimes.length > 0 ? min(dueTimes) : null;
}
