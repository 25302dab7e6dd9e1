import { act, screen } from "@testing-library/react-native";
import { FakeServer } from "../../../dev/fakeServer/fakeServer";
import { buildDocument } from "../../../dev/fakeServer/routes/media";
import { buildPipeline } from "../../../dev/fakeServer/routes/pipelines";
import { buildCompany } from "../../../dev/fakeServer/routes/records";
import { openBoard } from "../../../test/board";
import {
  createSignedInDevice,
  waitUntilOnline
} from "../../../test/fakeServerDevice";
import { pressLabel, pressText } from "../../../test/interactions";
import {
  allowNotifications,
  publishNotifiedMessage
} from "../../../test/notifications";
import { openRecord, openSearch } from "../../../test/recordInteractions";
import { enqueueUnansweredWrite, expireSession } from "../../../test/sessions";
import { getDocumentMedia } from "../media/mediaReference";

// A FakeServer has one user, so each user has their own.
let firstServer, secondServer, currentServer, device;

beforeEach(async () => {
  currentServer = firstServer = new FakeServer();
  secondServer = new FakeServer();
  device = await createSignedInDevice({
    http: { httpAdapter: config => currentServer.http.httpAdapter(config) },
    sockets: {
      openSocket: (...parameters) =>
        currentServer.sockets.openSocket(...parameters)
    }
  });
});

async function cacheRecord(recordType, record) {
  const snapshot = { recordType, id: record.id, sequence: 1, record };
  currentServer.records.saveRecord(recordType, record);
  await act(async () => device.workspace.cache.storeSnapshots([snapshot]));
}

describe.each([
  ["a sign-out", () => device.session.signOut()],
  ["an expired session", () => expireSession(firstServer, device)]
])("after %s, a second user", (_name, endSession) => {
  async function switchUser() {
    await act(endSession);
    currentServer = secondServer;
    await act(() => device.session.signIn());
    await waitUntilOnline(device);
  }

  it("has none of the first user's cached records", async () => {
    const company = buildCompany();
    await cacheRecord("company", company);

    await switchUser();

    expect(device.workspace.cache.getRecord("company", company.id)).toBeFalsy();
  });

  it("sends none of the first user's writes", async () => {
    enqueueUnansweredWrite(firstServer, device);

    await switchUser();

    expect(device.workspace.outbox.entries.getState()).toEqual([]);
    expect(secondServer.http.listRequests("patch", "/me")).toEqual([]);
  });

  it("has none of the first user's drafts", async () => {
    device.workspace.drafts.updateDraft("conversation", { text: "Olá" });

    await switchUser();

    expect(device.workspace.drafts.getDraft("conversation").text).toBe("");
  });

  it("has none of the first user's files", async () => {
    const document = buildDocument();
    const media = getDocumentMedia(document);
    await cacheRecord("document", document);
    expect(await device.workspace.media.downloadFile(media)).not.toBeNull();

    await switchUser();

    expect(device.workspace.media.getFileState(media).status).toBe("remote");
  });

  it("sees none of the first user's notifications", async () => {
    await allowNotifications(device);
    await publishNotifiedMessage(firstServer);
    expect(device.push.displayed.size).not.toBe(0);

    await switchUser();

    expect(device.push.displayed.size).toBe(0);
  });

  it("does not see which records the first user opened", async () => {
    const company = buildCompany();
    await cacheRecord("company", company);
    await device.renderApp();
    await openRecord(company.name);

    await switchUser();
    await cacheRecord("company", company);
    await openSearch();

    expect(screen.queryByText(company.name)).not.toBeOnTheScreen();
  });

  it("does not get the first user's selected pipeline", async () => {
    const pipelines = [
      buildPipeline({ name: "Vendas", created_at: "2026-01-01T00:00:00Z" }),
      buildPipeline({ name: "Pós-venda", created_at: "2026-01-02T00:00:00Z" })
    ];
    for (const pipeline of pipelines) {
      await cacheRecord("pipeline", pipeline);
      secondServer.records.saveRecord("pipeline", pipeline);
    }
    await device.renderApp();
    await openBoard();
    await pressLabel("Trocar de funil");
    await pressText("Pós-venda");

    await switchUser();
    await openBoard();

    expect(screen.getByLabelText("Trocar de funil")).toHaveAccessibilityValue({
      text: "Vendas"
    });
  });
});
