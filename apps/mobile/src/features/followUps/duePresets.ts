import { addDays } from "date-fns/addDays";
import { addHours } from "date-fns/addHours";
import { nextMonday } from "date-fns/nextMonday";
import { roundToNearestMinutes } from "date-fns/roundToNearestMinutes";
import { setHours } from "date-fns/setHours";
import { startOfDay } from "date-fns/startOfDay";
import type { Translations } from "../../i18n/translations";

const MORNING_HOUR = 9;

interface DuePreset {
  name: keyof Translations["followUps"]["presets"];
  dueAt: Date;
}

export function getDefaultDueTime(now: Date): Date {
  return getMorning(addDays(now, 1));
}

/** Returns one preset for each distinct time: on a Sunday, "monday" repeats "tomorrow". */
export function listDuePresets(now: Date): DuePreset[] {
  const presets: DuePreset[] = [
    {
      name: "inOneHour",
      dueAt: roundToNearestMinutes(addHours(now, 1), { nearestTo: 5 })
    },
    { name: "tomorrow", dueAt: getDefaultDueTime(now) },
    { name: "monday", dueAt: getMorning(nextMonday(now)) },
    { name: "inOneWeek", dueAt: getMorning(addDays(now, 7)) }
  ];
  return presets.filter(
    ({ dueAt }, index) =>
      dueAt.getTime() !== presets[index - 1]?.dueAt.getTime()
  );
}

function getMorning(day: Date): Date {
  return setHours(startOfDay(day), MORNING_HOUR);
}
