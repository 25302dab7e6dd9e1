import initSqlJs from "sql.js";
import { SqlJsDriver } from "../../dev/standIns/sqlJsDriver";
import { RecordCache } from "./recordCache";
import { EVICTION_INTERVAL } from "./recordReader";

let cache;

beforeEach(async () => {
  const driver = new SqlJsDriver(await initSqlJs());
  cache = new RecordCache(driver.openDatabase("cache.sqlite"));
});

function buildSnapshot(recordType, id, sequence, fields = {}) {
  return { recordType, id, sequence, record: fields && { id, ...fields } };
}

describe("storeSnapshots", () => {
  it("keeps the newest of a record's snapshots in one batch", () => {
    cache.storeSnapshots([
      buildSnapshot("lead", "1", 1, { name: "first" }),
      buildSnapshot("lead", "1", 3, { name: "third" }),
      buildSnapshot("lead", "1", 2, { name: "second" })
    ]);

    expect(cache.getRecord("lead", "1").name).toBe("third");
  });

  it("stores quotes, control characters and emoji unchanged", () => {
    const name = "\"a\" 'b' \\ \n \u0000 😍 \ud83d";

    cache.storeSnapshots([buildSnapshot("lead", "1", 1, { name })]);

    expect(cache.getRecord("lead", "1").name).toBe(name);
  });

  it("keeps only the later messages of a conversation that is removed and returns", () => {
    cache.storeSnapshots([
      buildSnapshot("message", "earlier", 1, { conversation_id: "1" }),
      buildSnapshot("conversation", "1", 2, null),
      buildSnapshot("conversation", "1", 3),
      buildSnapshot("message", "later", 4, { conversation_id: "1" })
    ]);

    expect(cache.listRecords({ recordType: "message" })).toMatchObject([
      { id: "later" }
    ]);
  });
});

describe("the activities of a removed conversation", () => {
  const removal = buildSnapshot("conversation", "1", 2, null);

  function buildActivitySnapshot(kind, sequence) {
    const payload = { conversation_id: "1" };
    return buildSnapshot("activity", "1", sequence, { kind, payload });
  }

  it("deletes a cached message", () => {
    cache.storeSnapshots([buildActivitySnapshot("message", 1)]);

    cache.storeSnapshots([removal]);

    expect(cache.getRecord("activity", "1")).toBeUndefined();
  });

  it("ignores a message from a response that predates the removal", () => {
    cache.storeSnapshots([removal]);

    cache.storeSnapshots([buildActivitySnapshot("message", 1)]);

    expect(cache.getRecord("activity", "1")).toBeUndefined();
  });

  it("stores a message that the server returns after the removal", () => {
    cache.storeSnapshots([removal]);

    cache.storeSnapshots([buildActivitySnapshot("message", 3)]);

    expect(cache.getRecord("activity", "1")).toBeDefined();
  });

  it("keeps the origin of a lead", () => {
    cache.storeSnapshots([buildActivitySnapshot("origin", 1)]);

    cache.storeSnapshots([removal]);

    expect(cache.getRecord("activity", "1")).toBeDefined();
  });
});

describe("parsed records", () => {
  const OTHER_IDS = Array.from(
    { length: 2 * EVICTION_INTERVAL },
    (_, index) => `other-${index}`
  );
  let lead;

  beforeEach(() => {
    cache.storeSnapshots([buildSnapshot("lead", "1", 1)]);
    lead = cache.getRecord("lead", "1");
  });

  it("evicts a record that is no longer read", () => {
    OTHER_IDS.forEach(id => cache.getRecord("lead", id));

    expect(cache.getRecord("lead", "1")).toEqual(lead);
    expect(cache.getRecord("lead", "1")).not.toBe(lead);
  });

  it("keeps the identity of a record that is still read", () => {
    for (const id of OTHER_IDS) {
      cache.storeSnapshots([buildSnapshot("lead", id, 1)]);
      cache.getRecord("lead", "1");
    }

    expect(cache.getRecord("lead", "1")).toBe(lead);
  });
});
