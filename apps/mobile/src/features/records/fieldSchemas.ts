import { normalizeCnpj } from "@trato/shared/cnpj";
import { normalizePhoneNumber } from "@trato/shared/phone";
import type { TFunction } from "i18next";
import * as z from "zod/mini";

const MAX_NAME_LENGTH = 120;
const MAX_EMAIL_LENGTH = 254;
const MAX_TAG_COUNT = 20;
const MAX_TAG_LENGTH = 40;
const EMAIL_PATTERN = /^[^@\s:,;<>]+@[^@\s:,;<>.]+(\.[^@\s:,;<>.]+)+$/;
// A CNPJ that is copied from an invoice or a message often starts with its label.
const CNPJ_LABEL_PATTERN = /^CNPJ(\/MF)?[:\s]+/i;

/** Parses the text of a form field into the value that the API takes. */
type FieldSchema<Output> = z.ZodMiniType<Output, string>;

export function buildNameSchema(t: TFunction): FieldSchema<string> {
  return buildOptionalNameSchema(t).check(
    z.minLength(1, t("records.validation.nameRequired"))
  );
}

export function buildOptionalNameSchema(t: TFunction): FieldSchema<string> {
  return z
    .string()
    .check(
      z.trim(),
      z.maxLength(
        MAX_NAME_LENGTH,
        t("records.validation.tooLong", { maxLength: MAX_NAME_LENGTH })
      )
    );
}

export function buildPhoneSchema(t: TFunction): FieldSchema<string | null> {
  return buildNormalizedSchema(
    normalizePhoneNumber,
    t("records.validation.phone")
  );
}

export function buildEmailSchema(t: TFunction): FieldSchema<string | null> {
  return buildNormalizedSchema(normalizeEmail, t("records.validation.email"));
}

export function buildCnpjSchema(t: TFunction): FieldSchema<string | null> {
  return buildNormalizedSchema(
    text => normalizeCnpj(text.replace(CNPJ_LABEL_PATTERN, "")),
    t("records.validation.cnpj")
  );
}

export function buildTagsSchema(t: TFunction): FieldSchema<string[]> {
  return z.pipe(z.string(), z.transform(parseTags)).check(
    z.refine(
      tags =>
        tags.length <= MAX_TAG_COUNT &&
        tags.every(tag => tag.length <= MAX_TAG_LENGTH),
      t("records.validation.tags", {
        maxCount: MAX_TAG_COUNT,
        maxLength: MAX_TAG_LENGTH
      })
    )
  );
}

/** Blank text parses to null. Other text is invalid when `normalizeText` returns null. */
function buildNormalizedSchema(
  normalizeText: (text: string) => string | null,
  errorMessage: string
): FieldSchema<string | null> {
  return z.pipe(
    z.string().check(
      z.trim(),
      z.refine(
        text => text === "" || normalizeText(text) !== null,
        errorMessage
      )
    ),
    z.transform(normalizeText)
  );
}

function normalizeEmail(text: string): string | null {
  return text.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(text)
    ? text.toLowerCase()
    : null;
}

/** Splits `text` at commas, semicolons and line breaks, and drops duplicates, ignoring case. */
function parseTags(text: string): string[] {
  const tags = text
    .split(/[,;\n]/)
    .map(tag => tag.trim())
    .filter(Boolean);
  const keys = tags.map(tag => tag.toLowerCase());
  return tags.filter((tag, index) => keys.indexOf(tag.toLowerCase()) === index);
}
