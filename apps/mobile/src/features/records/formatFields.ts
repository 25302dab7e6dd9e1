import type { Records } from "@trato/shared/api";
import { formatCnpj } from "@trato/shared/cnpj";
import { formatPhoneNumber } from "@trato/shared/phone";

type FieldName = "name" | "phone" | "email" | "tax_id" | "tags";
type Fields = Partial<Pick<Records["company"], FieldName>>;

/** Returns the fields of a lead, company or contact as display text; "" for a missing one. */
export function formatFields(fields: Fields = {}): Record<FieldName, string> {
  return {
    name: fields.name ?? "",
    phone: formatPhoneNumber(fields.phone ?? ""),
    email: fields.email ?? "",
    tax_id: formatCnpj(fields.tax_id ?? ""),
    tags: fields.tags?.join(", ") ?? ""
  };
}

/** Returns every field on one line, so that a failed write still shows what the user typed. */
export function summarizeFields(fields: Fields): string {
  return joinDetails(Object.values(formatFields(fields)));
}

/** Shortens a `name` that shares its text with other details, so that they stay visible. */
export function truncateName(name: string, maxLength = 40): string {
  const characters = [...name];
  if (characters.length <= maxLength) return name;
  const prefix = characters.slice(0, maxLength - 1).join("");
  return `${prefix.trimEnd()}…`;
}

export function joinDetails(
  details: (string | null | undefined | false)[]
): string {
  return details.filter(Boolean).join(" · ");
}
