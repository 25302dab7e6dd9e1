import { addHours } from "date-fns/addHours";
import { differenceInHours } from "date-fns/differenceInHours";

const WHATSAPP_WINDOW_HOURS = 24;
const EXPIRING_HOURS = 2;

export type WindowStatus =
  { state: "open" | "expiring"; hoursLeft: number } | { state: "closed" };

/** Returns the state of a channel's reply window. `hoursLeft` is rounded down. */
export function getWindowStatus(
  lastInboundAt: string | null,
  now: Date,
  windowHours = WHATSAPP_WINDOW_HOURS
): WindowStatus {
  if (lastInboundAt === null) return { state: "closed" };
  const closesAt = addHours(lastInboundAt, windowHours);
  if (closesAt <= now) return { state: "closed" };
  // A screen updates `now` periodically, so it can precede a `lastInboundAt` that just arrived.
  const hoursLeft = Math.min(differenceInHours(closesAt, now), windowHours - 1);
  return { state: hoursLeft < EXPIRING_HOURS ? "expiring" : "open", hoursLeft };
}
