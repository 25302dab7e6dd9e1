import initSqlJs from "sql.js";
import { SqlJsDriver } from "../../dev/standIns/sqlJsDriver";
import {
  MAX_RECENT_RECORDS,
  RecentRecordRepository
} from "./recentRecordRepository";
import { RecordCache } from "./recordCache";

let cache, repository;

beforeEach(async () => {
  const driver = new SqlJsDriver(await initSqlJs());
  const database = driver.openDatabase("cache.sqlite");
  cache = new RecordCache(database);
  repository = new RecentRecordRepository(database);
});

function openLead(id) {
  cache.storeSnapshots([
    { recordType: "lead", id, sequence: 1, record: { id } }
  ]);
  repository.saveReference({ type: "lead", id });
}

function listIds() {
  return repository.listReferences().map(({ id }) => id);
}

it("lists a reopened record once, first", () => {
  ["1", "2", "1"].forEach(openLead);

  expect(listIds()).toEqual(["1", "2"]);
});

it("evicts the oldest record beyond the limit", () => {
  const ids = Array.from(
    { length: MAX_RECENT_RECORDS + 1 },
    (_, index) => `${index}`
  );

  ids.forEach(openLead);

  expect(listIds()).toEqual(ids.slice(1).reverse());
});

it("omits a record that is no longer cached", () => {
  openLead("1");

  cache.resetRecords(2);

  expect(listIds()).toEqual([]);
});
