/** Keeps only the digits and "+" of `phone`, so that it cannot carry a USSD code. */
export function buildTelUrl(phone: string): string {
  return `tel:${phone.replace(/[^\d+]/g, "")}`;
}

/** Encodes `email`, so that a "?" or "," in it cannot add headers or recipients. */
export function buildMailtoUrl(email: string): string {
  return `mailto:${email.split("@").map(encodeURIComponent).join("@")}`;
}
