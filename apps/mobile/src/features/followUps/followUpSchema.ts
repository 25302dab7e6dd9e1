import { lightFormat } from "date-fns/lightFormat";
import { set } from "date-fns/set";
import type { TFunction } from "i18next";
import * as z from "zod/mini";
import { formatTime } from "../../i18n/dates";
import { parseDateInput, parseTimeInput } from "./dueInput";
import type { FollowUpFields } from "./followUpMutations";

export interface DueInput {
  date: string;
  time: string;
}

export interface FollowUpInput extends DueInput {
  title: string;
}

export function formatDueInput(t: TFunction, dueAt: Date | string): DueInput {
  return {
    date: lightFormat(dueAt, t("followUps.dateInputPattern")),
    time: formatTime(dueAt)
  };
}

export function buildFollowUpSchema(
  t: TFunction,
  now: Date
): z.ZodMiniType<FollowUpFields, FollowUpInput> {
  const datePattern = t("followUps.dateInputPattern");
  return z.pipe(
    z.object({
      title: z
        .string()
        .check(z.trim(), z.minLength(1, t("followUps.titleRequired"))),
      date: z.pipe(
        z.transform((text: string) => parseDateInput(text, datePattern, now)),
        z.date(t("followUps.invalidDate"))
      ),
      time: z.pipe(
        z.transform(parseTimeInput),
        z.object(
          { hours: z.number(), minutes: z.number() },
          t("followUps.invalidTime")
        )
      )
    }),
    z.transform(({ title, date, time }) => ({
      // The field wraps, so a pasted text can contain line breaks.
      title: title.replace(/\s+/g, " "),
      due_at: set(date, time).toISOString()
    }))
  );
}
