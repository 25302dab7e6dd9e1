import { waitFor } from "@testing-library/react-native";
import { FakeServer } from "../../dev/fakeServer/fakeServer";
import { createSignedInDevice } from "../../test/fakeServerDevice";
import { CACHE_MIGRATIONS } from "../data/cacheMigrations";
import { migrateDatabase } from "../data/database";
import { UNSENT_MIGRATIONS } from "../data/unsentMigrations";

// Rows as schema version 1 stored them. Keep them unchanged: every later migration runs on them.
const VERSION_1_CACHE_ROWS = [
  `INSERT INTO records (record_type, id, sequence, server_payload) VALUES
   ('company', 'company-1', 1, '{"id": "company-1", "name": "Padaria", "version": 1}')`
];
const VERSION_1_UNSENT_ROWS = [
  `INSERT INTO outbox (id, entry) VALUES ('entry-1', '{
    "id": "entry-1", "attemptCount": 1, "errorCode": null, "summary": "Estrela",
    "recordType": "company",
    "request": {
      "method": "patch", "url": "/companies/company-1", "body": {"version": 1, "name": "Estrela"}
    },
    "changes": [
      {"action": "update", "recordType": "company", "id": "company-1", "fields": {"name": "Estrela"}}
    ]
  }')`,
  `INSERT INTO drafts VALUES ('conversation-1', '{
    "text": "Bom dia", "noteText": "", "isNote": false, "replyTo": null, "unresolvedTokens": []
  }')`
];

let server, device;

function editDatabase(name, edit) {
  const fileName = `${name}-${server.userId}.sqlite`;
  const database = device.platform.sqlite.openDatabase(fileName);
  try {
    edit(database);
  } finally {
    database.close();
  }
}

function createVersion1Database(name, migrations, rows) {
  editDatabase(name, database => {
    migrateDatabase(database, migrations.slice(0, 1));
    rows.forEach(statement => database.execute(statement));
  });
}

function runNextUnsentMigration(statements) {
  editDatabase("unsent", database =>
    migrateDatabase(database, [...UNSENT_MIGRATIONS, statements])
  );
}

beforeEach(async () => {
  server = new FakeServer();
  device = await createSignedInDevice(server);
  await device.setNetworkMode("airplane");
  device.stopApp();
  device.platform.sqlite.files.clear();
  createVersion1Database("cache", CACHE_MIGRATIONS, VERSION_1_CACHE_ROWS);
  createVersion1Database("unsent", UNSENT_MIGRATIONS, VERSION_1_UNSENT_ROWS);
});

it("shows the cached record with its pending change", () => {
  expect(
    device.workspace.cache.getRecord("company", "company-1")
  ).toMatchObject({ name: "Estrela", version: 1 });
});

it("sends the pending write with its original Idempotency-Key", async () => {
  const handleUpdate = jest.fn(({ body }) => ({ id: "company-1", ...body }));
  server.http.setRoute("patch", "/companies/{company_id}", handleUpdate);
  const { outbox } = device.workspace;

  await device.setNetworkMode("online");

  await waitFor(() => expect(outbox.entries.getState()).toEqual([]));
  expect(handleUpdate.mock.calls).toMatchObject([
    [{ body: { name: "Estrela" }, headers: { "Idempotency-Key": "entry-1" } }]
  ]);
});

it("keeps the draft", () => {
  expect(device.workspace.drafts.getDraft("conversation-1").text).toBe(
    "Bom dia"
  );
});

it("applies a new migration to the pending outbox once", () => {
  const migration = [
    `UPDATE outbox SET entry = json_set(entry, '$.attemptCount', (entry ->> 'attemptCount') + 1)`
  ];

  runNextUnsentMigration(migration);
  runNextUnsentMigration(migration);

  expect(device.workspace.outbox.entries.getState()).toMatchObject([
    { attemptCount: 2 }
  ]);
});

it("keeps the outbox when a migration fails", () => {
  expect(() =>
    runNextUnsentMigration(["DELETE FROM outbox", "DROP TABLE unknown"])
  ).toThrow("no such table");

  expect(device.workspace.outbox.entries.getState()).toHaveLength(1);
});
