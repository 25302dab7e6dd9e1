// The smaller metadata sets accept numbers that the server rejects.
import { parsePhoneNumberFromString } from "libphonenumber-js/max";
import { removeSeparators } from "./separators";

const DIGITS_AFTER_LABEL = /^[^\d+]*(\+?\d{6,20})$/;
const MOBILE_WITHOUT_NINTH_DIGIT = /^(\+55\d{2})(?=[6-9]\d{7}$)/;

/** Returns `text` in E.164, with +55 as the default, or null if it is not a valid number. */
export function normalizePhoneNumber(text: string): string | null {
  const digits = DIGITS_AFTER_LABEL.exec(removeSeparators(text))?.[1];
  const parsed =
    digits && parsePhoneNumberFromString(digits.replace(/^0055/, "+55"), "BR");
  if (!parsed) return null;
  const phone = parsed.number.replace(
    MOBILE_WITHOUT_NINTH_DIGIT,
    prefix => `${prefix}9`
  );
  return parsePhoneNumberFromString(phone)?.isValid() ? phone : null;
}

/** Formats an E.164 `phone` as "(11) 98765-4321", with the country code only outside Brazil. */
export function formatPhoneNumber(phone: string): string {
  const parsed = parsePhoneNumberFromString(phone);
  if (!parsed) return phone;
  return parsed.countryCallingCode === "55"
    ? parsed.formatNational()
    : parsed.formatInternational();
}
