import type { Schemas } from "./api";

const VARIABLE_TOKEN = /\{\{? *(\p{L}[\p{L}\p{N}_.]*) *\}\}?/gu;
const NAME_WORD = /\p{L}[\p{L}\p{M}'’-]*/u;
// The server's name for a customer without a profile, such as "Instagram 4821".
const PLACEHOLDER_NAME = /^(WhatsApp|Instagram|Messenger|Visitante) \S{4}$/;

/** A variable that has no value is absent or undefined. */
export type VariableValues = Partial<
  Record<Schemas["TemplateVariable"], string>
>;

export function buildVariableValues(names: {
  contactName: string;
  agentName: string;
  organizationName: string;
  companyName?: string;
}): VariableValues {
  // A profile name can be a phone number or only emoji, neither of which suits a greeting.
  const firstName = PLACEHOLDER_NAME.test(names.contactName)
    ? undefined
    : NAME_WORD.exec(names.contactName)?.[0];
  return {
    "contact.first_name": firstName,
    "contact.name": firstName && names.contactName,
    "agent.name": names.agentName,
    "company.name": names.companyName,
    "organization.name": names.organizationName
  };
}

/** Replaces each `{variable}` of `body`. One without a value stays, and is listed. */
export function resolveVariables(
  body: string,
  values: VariableValues
): { text: string; unresolvedTokens: string[] } {
  const valuesByName = new Map(Object.entries(values));
  const unresolvedTokens = new Set<string>();
  const text = body.replace(VARIABLE_TOKEN, (token, name: string) => {
    const value = valuesByName.get(name.toLowerCase());
    if (!value) unresolvedTokens.add(token);
    return value || token;
  });
  return { text, unresolvedTokens: [...unresolvedTokens] };
}
