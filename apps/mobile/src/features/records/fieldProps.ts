import type { TFunction } from "i18next";
import type { TextInputProps } from "react-native";

const INPUT_PROPS = {
  name: { autoCapitalize: "words", autoCorrect: false },
  phone: { inputMode: "tel" },
  email: { inputMode: "email", autoCapitalize: "none", autoCorrect: false },
  // A CNPJ can contain letters, so it needs the full keyboard.
  tax_id: { autoCapitalize: "characters", autoCorrect: false },
  tags: { autoCapitalize: "none" }
} satisfies Record<string, TextInputProps>;

/** Returns the TextField props of a field that leads, companies and contacts share. */
export function getFieldProps<Name extends keyof typeof INPUT_PROPS>(
  t: TFunction,
  name: Name
): TextInputProps & { name: Name; label: string } {
  const key: keyof typeof INPUT_PROPS = name;
  return {
    ...INPUT_PROPS[key],
    name,
    label: t(`records.fields.${key}`),
    placeholder: t(`records.placeholders.${key}`)
  };
}
