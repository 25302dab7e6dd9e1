import type { Records, Schemas } from "./api";

const PLACEHOLDER = /\{\{\s*(\w+)\s*\}\}/g;

/** WhatsApp's limits on a filled header, a filled body and a button's value. */
export const MAX_COMPONENT_LENGTHS = { header: 60, body: 1024, button: 2000 };

type Parameter = Schemas["TemplateParameter"];

/** The text of each parameter, by its `key`. */
export type TemplateValues = Record<string, string>;

export function isMediaParameter(parameter: Parameter): boolean {
  return ["image", "video", "file"].includes(parameter.kind);
}

/** Returns the template as the customer reads it. A blank value keeps its placeholder. */
export function fillTemplate(
  template: Records["template"],
  values: TemplateValues
): Schemas["SentTemplate"] & { body: string } {
  function fillText(component: Parameter["component"], text: string): string {
    return text.replace(
      PLACEHOLDER,
      (placeholder, name: string) =>
        // WhatsApp rejects line breaks and runs of spaces, so the server collapses them too.
        values[`${component}.${name}`]?.replace(/\s+/g, " ").trim() ||
        placeholder
    );
  }

  return {
    name: template.name,
    header: template.header && fillText("header", template.header),
    body: fillText("body", template.body),
    footer: template.footer,
    buttons: template.buttons
  };
}
