import type { Records } from "@trato/shared/api";
import {
  buildVariableValues,
  type VariableValues
} from "@trato/shared/messageVariables";
import { useCurrentUser, useWorkspace } from "../../hooks/useWorkspace";
import { useCompany } from "../companies/useCompany";

/** Returns the values for the variables of quick replies and templates. */
export function useVariableValues(contact: Records["contact"]): VariableValues {
  return buildVariableValues({
    contactName: contact.name,
    agentName: useCurrentUser().name,
    organizationName: useWorkspace().getOrganization().name,
    companyName: useCompany(contact.company_id).record?.name
  });
}
