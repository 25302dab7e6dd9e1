import type { Schemas } from "@trato/shared/api";
import { stripFormatting } from "@trato/shared/messageText";
import type { TFunction } from "i18next";

/** Returns `body` as one plain line, or the name of `kind` for a message without text. */
export function buildSnippet(
  t: TFunction,
  kind: Schemas["MessageKind"],
  body: string | null
): string {
  return body
    ? stripFormatting(body).replace(/\s+/g, " ")
    : t(`conversation.kinds.${kind}`);
}
