import type { Records } from "@trato/shared/api";
import { formatBrlAmount } from "@trato/shared/money";
import type { TFunction } from "i18next";

/** A `value_cents` of zero means that nobody has entered a value. */
export function formatCardValue(t: TFunction, card: Records["card"]): string {
  return card.value_cents > 0
    ? formatBrlAmount(card.value_cents)
    : t("pipeline.noValue");
}
