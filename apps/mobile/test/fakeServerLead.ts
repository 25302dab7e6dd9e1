import { renderSignedInApp } from "./fakeServerDevice";
import { openRecord } from "./recordInteractions";

/** Gives the fake server's `lead` the `fields`, signs in and opens it. Returns the device. */
export async function openLead(server, lead, fields = {}) {
  server.records.updateRecord("lead", lead.id, fields);
  const device = await renderSignedInApp(server);
  await openRecord(lead.name);
  return device;
}

export function getLeadContact({ records }, lead) {
  const { contact_id } = records.getRecord("lead", lead.id);
  return records.getRecord("contact", contact_id);
}
