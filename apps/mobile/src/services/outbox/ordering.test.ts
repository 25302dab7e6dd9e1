import { AxiosError } from "axios";
import fc from "fast-check";
import { FakeServer } from "../../../dev/fakeServer/fakeServer";
import { buildContact } from "../../../dev/fakeServer/routes/records";
import { createSignedInDevice } from "../../../test/fakeServerDevice";
import { ApiError } from "../api/errors";
import { buildRequest } from "../api/requests";
import { listSendableEntries } from "./entries";

const SEED = 1;
const RECORD_IDS = ["a", "b", "c"];
const recordIds = fc.constantFrom(...RECORD_IDS);

describe("listSendableEntries", () => {
  const pendingEntries = fc.array(
    fc.record({
      changes: fc.array(
        fc.record({
          action: fc.constantFrom("create", "update", "delete"),
          id: recordIds
        }),
        { maxLength: 2 }
      ),
      dependsOn: fc.array(recordIds, { maxLength: 2 }),
      errorCode: fc.constant(null)
    }),
    { minLength: 1 }
  );

  function needsEntry(entry, earlier) {
    return earlier.changes.some(
      ({ id }) =>
        entry.dependsOn.includes(id) ||
        entry.changes.some(change => change.id === id)
    );
  }

  it("returns exactly the entries that need no earlier pending entry", () => {
    const property = fc.property(pendingEntries, entries => {
      const expected = entries.filter(
        (entry, index) =>
          !entries.slice(0, index).some(earlier => needsEntry(entry, earlier))
      );

      expect(listSendableEntries(entries)).toEqual(expected);
    });

    fc.assert(property, { seed: SEED });
  });
});

describe("with faults and restarts", () => {
  const writeSequences = fc.array(
    fc.record({
      recordId: recordIds,
      latencyMs: fc.nat(3000),
      // At most two, because a third fault can fail the entry.
      faults: fc.array(fc.constantFrom("lostResponse", 429, 500, 503), {
        maxLength: 2
      }),
      pauseMs: fc.nat(3000),
      restartsApp: fc.boolean()
    }),
    { minLength: 2 }
  );

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  /** Returns the indexes of the writes in the order in which the server applies them. */
  function serveWrites({ http, records }, writes) {
    const appliedIndexes = [];
    const appliedKeys = new Set();
    const remainingFaults = writes.map(write => [...write.faults]);
    const versions = {};

    async function handleWrite({ body, headers }) {
      const index = Number(body.name);
      const { recordId: id, latencyMs } = writes[index];
      await new Promise(resolve => setTimeout(resolve, latencyMs));
      const fault = remainingFaults[index].shift();
      if (typeof fault === "number") throw new ApiError(fault, {});
      if (!appliedKeys.has(headers["Idempotency-Key"])) {
        if (body.version !== versions[id]) throw new ApiError(409, {});
        appliedKeys.add(headers["Idempotency-Key"]);
        appliedIndexes.push(index);
        versions[id] = (versions[id] ?? 0) + 1;
        const fields = { id, name: body.name, version: versions[id] };
        records.saveRecord("contact", buildContact(fields));
      }
      if (fault === "lostResponse") throw new AxiosError("Network Error");
      return records.getRecord("contact", id);
    }

    http.setRoute("post", "/contacts", handleWrite);
    http.setRoute("patch", "/contacts/{contact_id}", handleWrite);
    return appliedIndexes;
  }

  /** Creates the contact `id`, or renames the version that the screen shows. */
  function saveContact({ cache, outbox }, id, name) {
    const contact = cache.getRecord("contact", id);
    const request = contact
      ? buildRequest("patch", "/contacts/{contact_id}", {
          path: { contact_id: id },
          body: { version: contact.version, name }
        })
      : buildRequest("post", "/contacts", { body: { id, name } });
    const change = contact
      ? { action: "update", fields: { name } }
      : { action: "create", fields: buildContact({ id, name }) };
    outbox.enqueueMutation({
      request,
      recordType: "contact",
      changes: [{ recordType: "contact", id, ...change }],
      summary: name
    });
  }

  function groupByRecord(indexes, writes) {
    return RECORD_IDS.map(id =>
      indexes.filter(index => writes[index].recordId === id)
    );
  }

  it("applies each record's writes once and in order", async () => {
    const property = fc.asyncProperty(writeSequences, async writes => {
      const server = new FakeServer();
      const appliedIndexes = serveWrites(server, writes);
      const device = await createSignedInDevice(server);

      for (const [index, write] of writes.entries()) {
        if (write.restartsApp) device.stopApp();
        saveContact(device.workspace, write.recordId, String(index));
        await jest.advanceTimersByTimeAsync(write.pauseMs);
      }
      const { entries } = device.workspace.outbox;
      while (listSendableEntries(entries.getState()).length > 0)
        await jest.advanceTimersToNextTimerAsync();
      device.stopApp();

      expect(entries.getState()).toEqual([]);
      expect(groupByRecord(appliedIndexes, writes)).toEqual(
        groupByRecord([...writes.keys()], writes)
      );
    });

    await fc.assert(property, { seed: SEED, numRuns: 30 });
  });
});
