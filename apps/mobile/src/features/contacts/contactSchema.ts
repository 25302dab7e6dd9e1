import type { TFunction } from "i18next";
import * as z from "zod/mini";
import {
  buildEmailSchema,
  buildNameSchema,
  buildPhoneSchema,
  buildTagsSchema
} from "../records/fieldSchemas";
import type { ContactFields } from "./contactMutations";

type FormValues = Record<"name" | "phone" | "email" | "tags", string> &
  Pick<ContactFields, "company_id">;

/** The fields of a contact's form. A lead's form has the same ones. */
export function buildContactSchema(
  t: TFunction
): z.ZodMiniType<ContactFields, FormValues> {
  return z.object({
    name: buildNameSchema(t),
    phone: buildPhoneSchema(t),
    email: buildEmailSchema(t),
    company_id: z.nullable(z.string()),
    tags: buildTagsSchema(t)
  });
}
