import { addHours } from "date-fns/addHours";
import { differenceInHours } from "date-fns/differenceInHours";

const WINDOW_HOURS = 24;
const EXPIRING_HOURS = 2;

export type WindowStatus =
  { state: "open" | "expiring"; hoursLeft: number } | { state: "closed" };

/** Returns the state of WhatsApp's service window. `hoursLeft` is rounded down. */
export function getWindowStatus(
  lastInboundAt: string | null,
  now: Date
): WindowStatus {
  if (lastInboundAt === null) return { state: "closed" };
  const closesAt = addHours(lastInboundAt, WINDOW_HOURS);
  if (closesAt <= now) return { state: "closed" };
  const hoursLeft = differenceInHours(closesAt, now);
  return { state: hoursLeft < EXPIRING_HOURS ? "expiring" : "open", hoursLeft };
}
