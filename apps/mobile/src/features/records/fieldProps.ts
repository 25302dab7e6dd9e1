import type { TFunction } from "i18next";
import type { TextFieldOptions } from "../../components/ui/TextField";

const INPUT_PROPS = {
  name: { autoCapitalize: "words", autoCorrect: false },
  phone: { inputMode: "tel" },
  email: { inputMode: "email", autoCapitalize: "none", autoCorrect: false },
  // A CNPJ can contain letters, so it needs the full keyboard.
  tax_id: { autoCapitalize: "characters", autoCorrect: false },
  tags: { autoCapitalize: "none", isWrapped: true }
} satisfies Record<string, TextFieldOptions>;

/** Returns the TextField props of a field that leads, companies and contacts share. */
export function getFieldProps<Name extends keyof typeof INPUT_PROPS>(
  t: TFunction,
  name: Name
): TextFieldOptions & { name: Name; label: string } {
  const key: keyof typeof INPUT_PROPS = name;
  return {
    ...INPUT_PROPS[key],
    name,
    label: t(`records.fields.${key}`),
    placeholder: t(`records.placeholders.${key}`)
  };
}
