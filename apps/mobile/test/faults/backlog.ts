import { setTimeout as sleep } from "node:timers/promises";
import { buildRequest } from "../../src/services/api/requests";
import { fakes } from "../acceptance/support/realServer";
import { apiUrls } from "./options";
import { printProgress } from "./report";

const POLL_INTERVAL_MS = 250;
const WAIT_TIMEOUT_MS = 180_000;

/** Polls `getValue` until `isExpected` accepts its result. */
export async function waitUntil(description, getValue, isExpected = Boolean) {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  let value;
  do {
    await sleep(POLL_INTERVAL_MS);
    value = await getValue();
    if (isExpected(value)) return;
  } while (Date.now() < deadline);
  throw new Error(
    `expected ${description} within ${WAIT_TIMEOUT_MS} ms, got ${JSON.stringify(value)}`
  );
}

/** Waits until at most `maxSize` items are pending in each outbox and stage of the server. */
export function waitForBacklog(clients, maxSize, progress) {
  return waitUntil(
    `a backlog of at most ${maxSize}`,
    async () => {
      clients.forEach(client => client.retryUnansweredWrites());
      const backlog = await fetchBacklog(clients);
      printProgress(`${progress}, backlog ${JSON.stringify(backlog)}`);
      return backlog;
    },
    backlog => backlog && Math.max(...Object.values(backlog)) <= maxSize
  );
}

/** Resolves to null while PostgreSQL is down. */
async function fetchBacklog(clients) {
  const unsentWrites = clients
    .flatMap(client => client.listOutboxEntries())
    .filter(entry => entry.errorCode === null).length;
  const { data } = await fakes.get("/faults/backlog");
  return data && { unsentWrites, ...data };
}

/** Waits until no work is pending and every client has applied the last event. */
export async function waitUntilIdle(clients) {
  await waitForBacklog(clients, 0, "all steps done");
  for (const url of apiUrls) {
    await waitUntil(`${url} to be ready`, () =>
      fetch(`${url}/health/ready`).then(
        response => response.ok,
        () => false
      )
    );
  }
  for (const { name, network, workspace } of clients) {
    network.isReliable = true;
    const request = buildRequest("get", "/me", {});
    const { sequence } = await workspace.api.sendRequest(request);
    await waitUntil(
      `client "${name}" to reach event ${sequence}`,
      () => workspace.cache.getEventCursor(),
      cursor => cursor >= sequence
    );
  }
}
