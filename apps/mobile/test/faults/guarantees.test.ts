import {
  connectClient,
  createTenant,
  fakes
} from "../acceptance/support/realServer";
import { waitUntilIdle } from "./backlog";
import { Client } from "./client";
import { CrmWorkload } from "./crm";
import { MessagingWorkload } from "./messaging";
import { addCount, printCounts } from "./report";
import { runSchedule } from "./schedule";
import { loadView } from "./views";
import {
  findCacheViolations,
  findCrmViolations,
  findInboundViolations,
  findOrderViolations,
  findOutboundViolations
} from "./violations";

// The manager, who sees every record, is first. One agent has two phones.
const CLIENT_ACCOUNTS = ["manager", "agent", "agent", "second_agent"];
const MAX_LISTED_VIOLATIONS = 5;

async function connectClients(tenant) {
  const clients = [];
  for (const [index, account] of CLIENT_ACCOUNTS.entries()) {
    const device = await connectClient(tenant, tenant[account]);
    clients.push(new Client(`${account}-${index}`, device));
  }
  return clients;
}

async function collectResults(clients, messaging) {
  const writes = clients.flatMap(client => client.listWrites());
  // A failed create is shown on top of the server's records until the user discards it.
  for (const client of clients) {
    for (const { id } of client.listOutboxEntries())
      client.workspace.outbox.discardEntry(id);
  }
  const views = await Promise.all(clients.map(loadView));
  return {
    writes,
    views,
    records: views[0].server,
    sends: writes.filter(write => write.recordType === "message"),
    crmWrites: writes.filter(
      write => !["message", "conversation"].includes(write.recordType)
    ),
    inboundTexts: messaging.inboundTexts,
    providerTexts: await messaging.fetchProviderTexts(),
    providerFaults: (await fakes.get("/faults/provider-counts")).data,
    crashedServices: (await fakes.get("/faults/crashed-services")).data
  };
}

function countResults(results) {
  const { writes, views, records, sends, providerTexts } = results;
  addCount("workload: inbound messages", results.inboundTexts.length);
  addCount("workload: outbound messages", sends.length);
  addCount("workload: outbound messages at the provider", providerTexts.length);
  addCount("workload: CRM writes", results.crmWrites.length);
  for (const { cache } of views)
    addCount("workload: cached records", Object.values(cache).flat().length);
  for (const [name, count] of Object.entries(results.providerFaults))
    addCount(`faults: ${name}`, count);
  for (const { request, recordType, shownError, isRejected } of writes) {
    if (request.url.endsWith("/assign") && !isRejected)
      addCount("workload: assignee changes");
    if (shownError) addCount(`visible failures: ${recordType}, ${shownError}`);
    if (isRejected && providerTexts.includes(request.body?.body))
      addCount("visible failures that reached the provider");
  }
  for (const { error, body } of records.message.filter(item => item.error)) {
    addCount(`visible failures: message, ${error}`);
    if (providerTexts.includes(body))
      addCount("visible failures that reached the provider");
  }
}

function findViolations(results) {
  const { records, sends, providerTexts } = results;
  return {
    inbound: findInboundViolations(results.inboundTexts, records.message),
    outbound: findOutboundViolations(sends, records.message, providerTexts),
    order: findOrderViolations(sends, providerTexts),
    crm: findCrmViolations(results.crmWrites, records),
    cache: results.views.flatMap(findCacheViolations),
    crashes: results.crashedServices.map(name => `${name} exited by itself`)
  };
}

it("loses, repeats and reorders nothing under injected faults", async () => {
  const tenant = await createTenant();
  const pipeline = await fakes.post(`/tenants/${tenant.org_id}/pipelines`);
  const clients = await connectClients(tenant);
  const messaging = new MessagingWorkload(tenant);

  await runSchedule(clients, messaging, new CrmWorkload(pipeline.data));
  await waitUntilIdle(clients);

  const results = await collectResults(clients, messaging);
  const violations = Object.entries(findViolations(results));
  countResults(results);
  violations.forEach(([name, items]) =>
    addCount(`violations: ${name}`, items.length)
  );
  printCounts();
  expect(
    violations.flatMap(([, items]) => items.slice(0, MAX_LISTED_VIOLATIONS))
  ).toEqual([]);
  // Failing every message visibly would also satisfy the guarantees.
  expect(results.providerTexts.length).toBeGreaterThan(
    results.sends.length / 2
  );
});
