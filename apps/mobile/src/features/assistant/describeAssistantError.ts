import type { TFunction } from "i18next";
import { describeError } from "../../i18n/describeError";

const CODES_WITH_OWN_TEXT = ["plan_feature_required", "not_found"];

export function describeAssistantError(t: TFunction, code: string): string {
  return CODES_WITH_OWN_TEXT.includes(code)
    ? describeError(t, code)
    : t("assistant.unavailable");
}
