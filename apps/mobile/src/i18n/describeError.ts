import type { TFunction } from "i18next";
import type { Translations } from "./translations";

/** Returns the user's text for a problem `code` or a message's `error`. */
export function describeError(t: TFunction, code: string): string {
  return t([
    `errors.${code as keyof Translations["errors"]}`,
    "errors.unknown"
  ]);
}
