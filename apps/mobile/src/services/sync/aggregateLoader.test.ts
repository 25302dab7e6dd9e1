import { FakeServer } from "../../../dev/fakeServer/fakeServer";
import {
  buildCard,
  buildPipeline
} from "../../../dev/fakeServer/routes/pipelines";
import { createSignedInDevice } from "../../../test/fakeServerDevice";
import { sumEdits } from "../../data/aggregateCache";
import { moveCard } from "../../features/pipeline/cardMutations";
import { buildRequest } from "../api/requests";
import { AggregateLoader, THROTTLE_INTERVAL_MS } from "./aggregateLoader";

const TOTALS_PATH = "/pipelines/{pipeline_id}/totals";
const pipeline = buildPipeline();
const stages = pipeline.stages.slice(0, 3);
const card = buildCard(stages[0]);
const request = buildRequest("get", TOTALS_PATH, {
  path: { pipeline_id: pipeline.id }
});

let server, device, loader, stopWatching;

beforeEach(async () => {
  server = new FakeServer();
  server.records.saveRecord("pipeline", pipeline);
  device = await createSignedInDevice(server);
  jest.useFakeTimers({ doNotFake: ["queueMicrotask"] });
  await publishCard(card);
  await startLoader();
  await jest.advanceTimersByTimeAsync(THROTTLE_INTERVAL_MS);
});

afterEach(() => {
  stopWatching();
  jest.useRealTimers();
});

async function startLoader() {
  loader = new AggregateLoader(device.workspace, request, ["card"]);
  stopWatching = loader.watchChanges();
  await jest.advanceTimersByTimeAsync(0);
}

async function publishCard(data) {
  server.publishEvents({ type: "card.moved", record_type: "card", data });
  await jest.advanceTimersByTimeAsync(0);
}

function getCardCounts() {
  const aggregate = loader.getAggregate();
  return stages.map(
    (stage, index) =>
      aggregate.response.items[index].card_count +
      sumEdits(aggregate, "card", ({ stage_id }) =>
        Number(stage_id === stage.id)
      )
  );
}

/** Returns a set that collects each distinct result of getCardCounts from now on. */
function collectCardCounts() {
  const results = new Set();
  device.workspace.cache.revisions.subscribe(() =>
    results.add(getCardCounts().join())
  );
  return results;
}

const getRequestCount = () =>
  server.http.listRequests("get", TOTALS_PATH).length;

it("refreshes when a related record changes", async () => {
  await publishCard({ ...card, stage_id: stages[1].id });

  expect(getCardCounts()).toEqual([0, 1, 0]);
});

it("answers a burst of events with one leading and one trailing request", async () => {
  const initialRequestCount = getRequestCount();

  for (let index = 0; index < 20; index++)
    await publishCard(buildCard(stages[2]));
  await jest.advanceTimersByTimeAsync(3 * THROTTLE_INTERVAL_MS);

  expect(getRequestCount() - initialRequestCount).toBe(2);
  expect(getCardCounts()).toEqual([1, 0, 20]);
});

it("makes no request after it stops watching", async () => {
  const initialRequestCount = getRequestCount();
  stopWatching();

  await publishCard(buildCard(stages[1]));
  await jest.advanceTimersByTimeAsync(THROTTLE_INTERVAL_MS);

  expect(getRequestCount()).toBe(initialRequestCount);
});

it("refreshes when the connection returns", async () => {
  await device.setNetworkMode("airplane");
  server.records.saveRecord("card", buildCard(stages[1]));

  await device.setNetworkMode("online");
  await jest.advanceTimersByTimeAsync(THROTTLE_INTERVAL_MS);

  expect(getCardCounts()).toEqual([1, 1, 0]);
});

it("keeps the same counts while a move is queued, acknowledged and refreshed", async () => {
  const results = collectCardCounts();

  moveCard(device.workspace, card, stages[1].id);
  await jest.advanceTimersByTimeAsync(THROTTLE_INTERVAL_MS);

  expect([...results]).toEqual(["0,1,0"]);
  expect(loader.getAggregate().edits).toEqual([]);
});

it("counts a move once when the server applied it but its response was lost", async () => {
  server.http.injectFaults("post", "/cards/{card_id}/move", ["lostResponse"]);
  moveCard(device.workspace, card, stages[1].id);
  await jest.advanceTimersByTimeAsync(0);

  await loader.loadAggregate();

  expect(device.workspace.outbox.entries.getState()).toHaveLength(1);
  expect(getCardCounts()).toEqual([0, 1, 0]);
});

it("drops a slow response that was computed before an acknowledged move", async () => {
  const staleResponse = loader.getAggregate().response;
  let sendResponse;
  server.http.setRoute(
    "get",
    TOTALS_PATH,
    () => new Promise(resolve => (sendResponse = resolve))
  );
  const pendingLoad = loader.loadAggregate();
  moveCard(device.workspace, card, stages[1].id);
  await jest.advanceTimersByTimeAsync(0);

  sendResponse(staleResponse);
  await pendingLoad;

  expect(getCardCounts()).toEqual([0, 1, 0]);
});

it("keeps the response and its queued moves across an offline restart", async () => {
  await device.setNetworkMode("airplane");
  moveCard(device.workspace, card, stages[1].id);
  moveCard(device.workspace, card, stages[2].id);

  stopWatching();
  device.stopApp();
  await startLoader();

  expect(getCardCounts()).toEqual([0, 0, 1]);
});

it("forgets the response when the cache is reset", () => {
  device.workspace.cache.resetRecords(0);

  expect(loader.getAggregate()).toBeUndefined();
});
