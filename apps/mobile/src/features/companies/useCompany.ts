import type { Records } from "@trato/shared/api";
import {
  useSyncedRecord,
  type SyncedRecord
} from "../../hooks/useSyncedRecord";
import { buildCompanyRequest } from "../records/profileRequests";

export function useCompany(
  companyId: string | null | undefined
): SyncedRecord<Records["company"]> {
  return useSyncedRecord(
    "company",
    companyId,
    buildCompanyRequest(companyId ?? "")
  );
}
