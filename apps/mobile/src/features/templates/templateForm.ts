import type { Records, Schemas } from "@trato/shared/api";
import { measureText } from "@trato/shared/messageText";
import type { VariableValues } from "@trato/shared/messageVariables";
import {
  fillTemplate,
  isMediaParameter,
  MAX_COMPONENT_LENGTHS,
  type TemplateValues
} from "@trato/shared/templateFilling";
import type { TFunction } from "i18next";
import * as z from "zod/mini";

type Template = Records["template"];
type Parameter = Schemas["TemplateParameter"];

/**
 * The form holds one text for each of these, by index, because react-hook-form would read a key
 * such as "body.1" as a path.
 */
export function listTextParameters(template: Template): Parameter[] {
  return template.parameters.filter(parameter => !isMediaParameter(parameter));
}

export function listInitialTexts(
  template: Template,
  variables: VariableValues
): string[] {
  return listTextParameters(template).map(
    ({ variable }) => (variable && variables[variable]) ?? ""
  );
}

export function mapTextsToValues(
  template: Template,
  texts: string[]
): TemplateValues {
  return Object.fromEntries(
    listTextParameters(template).map(({ key }, index) => [
      key,
      texts[index] ?? ""
    ])
  );
}

export function buildTextsSchema(
  t: TFunction,
  template: Template
): z.ZodMiniType<string[], string[]> {
  return z.array(z.string()).check(
    z.superRefine((texts, context) => {
      const values = mapTextsToValues(template, texts);
      listTextParameters(template).forEach((parameter, index) => {
        const message = findParameterError(t, template, parameter, values);
        if (message)
          context.addIssue({ code: "custom", path: [index], message });
      });
    })
  );
}

function findParameterError(
  t: TFunction,
  template: Template,
  { key, component }: Parameter,
  values: TemplateValues
): string | null {
  const value = values[key]?.trim();
  if (!value) return t("templates.required");
  const text =
    component === "button" ? value : fillTemplate(template, values)[component];
  const count =
    measureText(text ?? "", "characters") - MAX_COMPONENT_LENGTHS[component];
  return count > 0 ? t("templates.tooLong", { count }) : null;
}

/** Converts "pedido_a_caminho" to "Pedido a caminho". */
export function formatIdentifier(identifier: string): string {
  return identifier
    .replace(/_/g, " ")
    .replace(/^./, letter => letter.toUpperCase());
}

export function buildParameterLabel(
  t: TFunction,
  template: Template,
  { component, kind, name, variable }: Parameter
): string {
  if (kind !== "text")
    return t(`templates.parameters.${kind}`, {
      button: template.buttons[Number(name)]
    });
  const positionalLabel = variable
    ? t(`templates.variables.${variable}`)
    : t("templates.parameters.numbered", { name });
  const label = /^\d+$/.test(name) ? positionalLabel : formatIdentifier(name);
  return component === "header"
    ? t("templates.parameters.header", { label })
    : label;
}
