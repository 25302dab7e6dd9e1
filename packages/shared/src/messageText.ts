import type { Schemas } from "./api";

const STYLES_BY_MARKER = { "*": "bold", _: "italic", "~": "strike" } as const;

// A single marker at a word's start, text on one line, and the same marker at a word's end.
const STYLED_RANGE =
  /(?<![\p{L}\p{N}*_~])([*_~])(?!\s)((?:(?!\1).)+)(?<!\s)\1(?![\p{L}\p{N}*_~])/gu;

const EMAIL = /[a-z\d][\w.+-]{0,63}@[a-z\d-]+(?:\.[a-z\d-]+)+/;
const PREFIXED_URL = /(?:https?:\/\/|www\.)[^\s<>"]+/;
const BARE_DOMAIN =
  /\b(?:(?:[a-z\d-]{1,63}\.){1,5}(?:com|net|org|br)|wa\.me)\b(?![.-]\w)(?:[/?][^\s<>"]*)?/;
const NO_TRAILING_PUNCTUATION = /(?<![.,;:!?)\]'*~])/;
const LINK = new RegExp(
  `(${EMAIL.source})|(?:${PREFIXED_URL.source}|${BARE_DOMAIN.source})${NO_TRAILING_PUNCTUATION.source}`,
  "gi"
);

type Marker = keyof typeof STYLES_BY_MARKER;

export interface TextSpan {
  text: string;
  styles: (typeof STYLES_BY_MARKER)[Marker][];
  /** An http, https or mailto URL. */
  url?: string;
}

/** Splits `text` at its links and at WhatsApp's `*bold*`, `_italic_` and `~strike~`. */
export function parseMessageText(
  text: string,
  styles: TextSpan["styles"] = []
): TextSpan[] {
  // Links are masked so that a marker inside a URL stays part of it.
  const maskedText = text.replace(LINK, link => "x".repeat(link.length));
  const spans: TextSpan[] = [];
  let offset = 0;
  for (const match of maskedText.matchAll(STYLED_RANGE)) {
    const endIndex = match.index + match[0].length;
    spans.push(
      ...splitAtLinks(text.slice(offset, match.index), styles),
      ...parseMessageText(text.slice(match.index + 1, endIndex - 1), [
        ...styles,
        STYLES_BY_MARKER[match[1] as Marker]
      ])
    );
    offset = endIndex;
  }
  return [...spans, ...splitAtLinks(text.slice(offset), styles)];
}

export function stripFormatting(text: string): string {
  return parseMessageText(text)
    .map(span => span.text)
    .join("");
}

/** Returns the length of `text` as a channel counts it. */
export function measureText(
  text: string,
  unit: Schemas["ChannelLimits"]["text_length_unit"]
): number {
  const characters = [...text];
  if (unit === "characters") return characters.length;
  return characters.reduce((total, item) => total + countUtf8Bytes(item), 0);
}

function countUtf8Bytes(character: string): number {
  if (character.length === 2) return 4;
  if (character > "\u07ff") return 3;
  return character > "\u007f" ? 2 : 1;
}

function splitAtLinks(text: string, styles: TextSpan["styles"]): TextSpan[] {
  const spans: TextSpan[] = [];
  let offset = 0;
  for (const match of text.matchAll(LINK)) {
    const [link, email] = match;
    spans.push(
      { text: text.slice(offset, match.index), styles },
      { text: link, styles, url: email ? `mailto:${email}` : buildWebUrl(link) }
    );
    offset = match.index + link.length;
  }
  spans.push({ text: text.slice(offset), styles });
  return spans.filter(span => span.text !== "");
}

/** Android resolves only a lowercase scheme, and keyboards capitalize a message's first letter. */
function buildWebUrl(link: string): string {
  return link.replace(
    /^(?:https?:\/\/)?/i,
    scheme => scheme.toLowerCase() || "https://"
  );
}
