import type { Records } from "@trato/shared/api";
import {
  useSyncedRecord,
  type SyncedRecord
} from "../../hooks/useSyncedRecord";
import { buildRequest } from "../../services/api/requests";

export function useCompany(
  companyId: string | null | undefined
): SyncedRecord<Records["company"]> {
  return useSyncedRecord(
    "company",
    companyId,
    buildRequest("get", "/companies/{company_id}", {
      path: { company_id: companyId ?? "" }
    })
  );
}
