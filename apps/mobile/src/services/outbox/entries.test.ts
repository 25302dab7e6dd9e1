import { listSendableEntries, rebaseEntry } from "./entries";

function buildEntry(id, action, recordId, fields = {}) {
  return {
    id,
    recordType: "user",
    request: { body: { version: 3 } },
    changes: [{ action, id: recordId }],
    errorCode: null,
    ...fields
  };
}

function listSendableIds(...entries) {
  return listSendableEntries(entries).map(entry => entry.id);
}

describe("listSendableEntries", () => {
  it("holds back a second write to the same record", () => {
    expect(
      listSendableIds(
        buildEntry("first", "update", "a"),
        buildEntry("second", "update", "a")
      )
    ).toEqual(["first"]);
  });

  it("lets writes to different records go together", () => {
    expect(
      listSendableIds(
        buildEntry("first", "update", "a"),
        buildEntry("second", "update", "b")
      )
    ).toEqual(["first", "second"]);
  });

  it("holds back a write that depends on a failed create", () => {
    const failedCreate = buildEntry("first", "create", "a", {
      errorCode: "unknown"
    });

    expect(
      listSendableIds(
        failedCreate,
        buildEntry("second", "create", "b", { dependsOn: ["a"] })
      )
    ).toEqual([]);
  });

  it("lets a write pass a failed update of the same record", () => {
    const failedUpdate = buildEntry("first", "update", "a", {
      errorCode: "unknown"
    });

    expect(
      listSendableIds(failedUpdate, buildEntry("second", "update", "a"))
    ).toEqual(["second"]);
  });
});

describe("rebaseEntry", () => {
  const acknowledged = buildEntry("first", "update", "a");

  it("gives a later edit the version that the acknowledged one produced", () => {
    const rebased = rebaseEntry(
      buildEntry("second", "update", "a"),
      acknowledged,
      { id: "a", version: 4 }
    );

    expect(rebased.request.body.version).toBe(4);
  });

  it("does not adopt the version of a colleague's edit from a replay", () => {
    const rebased = rebaseEntry(
      buildEntry("second", "update", "a"),
      acknowledged,
      { id: "a", version: 5 }
    );

    expect(rebased.request.body.version).toBe(4);
  });

  it("leaves an edit of another record unchanged", () => {
    const entry = buildEntry("second", "update", "b");

    expect(rebaseEntry(entry, acknowledged, { id: "a", version: 4 })).toBe(
      entry
    );
  });
});
