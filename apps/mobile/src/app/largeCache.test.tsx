import { act, screen } from "@testing-library/react-native";
import {
  buildInboundEvents,
  fillCache,
  LARGE_VOLUME
} from "../../dev/benchmark/volume";
import { EVENT_PAGE_SIZE, FakeServer } from "../../dev/fakeServer/fakeServer";
import { buildLead } from "../../dev/fakeServer/routes/records";
import { formatHoursAgo } from "../../test/conversationScenario";
import {
  createSignedInDevice,
  waitUntilOnline
} from "../../test/fakeServerDevice";
import {
  openConversation,
  pressLabel,
  pressText
} from "../../test/interactions";
import {
  allowNotifications,
  listAlertBodies,
  publishNotifiedMessage
} from "../../test/notifications";
import { openRecord, searchText } from "../../test/recordInteractions";
import { StatementLog } from "../../test/statementLog";
import { THREAD_PAGE_SIZE } from "../features/conversation/useThread";
import { INBOX_PAGE_SIZE } from "../features/inbox/inboxQuery";

jest.setTimeout(180_000);

let server, device, volume, conversation, log;

beforeEach(async () => {
  server = new FakeServer();
  device = await createSignedInDevice(server);
  device.stopApp();
  log = new StatementLog(device.platform.sqlite);
  await waitUntilOnline(device);
  volume = fillCache(device.workspace.cache, LARGE_VOLUME);
  conversation = server.records.saveRecord(
    "conversation",
    volume.conversations[0]
  );
  log.clear();
});

async function receiveMessage() {
  await act(async () => server.publishEvents(...buildInboundEvents(volume, 2)));
}

async function openThread() {
  await device.renderApp();
  await openConversation("Cliente 0");
}

describe("with 5,000 conversations and a thread of 10,000 messages", () => {
  it("reads one page of the inbox for every filter", async () => {
    await device.renderApp();
    await pressLabel(/^Conversas/);

    for (const filter of [
      "Minhas",
      "Sem responsável",
      "Não lidas",
      "Sem resposta"
    ])
      await pressText(filter);

    expect(log.getMaxRowCount("conversation")).toBe(INBOX_PAGE_SIZE);
    expect(log.listFullScans()).toEqual([]);
  });

  it("reads one page of the thread, also when a message arrives", async () => {
    await openThread();

    await receiveMessage();

    expect(screen.getByText(/Mensagem nova 0/)).toBeOnTheScreen();
    expect(log.getMaxRowCount("message")).toBe(THREAD_PAGE_SIZE);
    expect(log.listFullScans()).toEqual([]);
  });

  it("finds the last template of a closed window by index", async () => {
    server.records.updateRecord("conversation", conversation.id, {
      last_inbound_at: formatHoursAgo(25)
    });

    await openThread();

    expect(
      log.statements.some(({ sql }) => /'kind' = 'template'/.test(sql))
    ).toBe(true);
    expect(log.listFullScans()).toEqual([]);
  });

  it("updates History after a message without a scan", async () => {
    const lead = server.records.saveRecord(
      "lead",
      buildLead({ contact_id: conversation.contact_id })
    );
    server.records.saveRecord("contact", conversation.contact);
    await device.renderApp();
    await openRecord(lead.name);
    await pressText("Histórico");

    await receiveMessage();

    expect(server.http.listRequests("get", "/activities")).toHaveLength(2);
    expect(log.listFullScans()).toEqual([]);
  });

  it("finds the oldest message offline without sorting the messages", async () => {
    await device.renderApp();
    await device.setNetworkMode("airplane");

    await searchText("pedido 9998");

    expect(await screen.findByText("Cliente 0")).toBeOnTheScreen();
    expect(log.getMaxRowCount("message")).toBe(1);
    expect(log.listFullScans()).toEqual([]);
  });

  it("notifies of a message and cleans up files without a scan", async () => {
    await allowNotifications(device);

    await publishNotifiedMessage(server, { conversation, body: "Chegou?" });

    expect(listAlertBodies(device)).toEqual(["Chegou?"]);
    expect(log.listFullScans()).toEqual([]);
  });
});

describe("catching up with the inbox and a thread mounted", () => {
  /** Returns the number of SQL statements, the screens' reads included. */
  async function catchUp(eventCount) {
    await device.setNetworkMode("airplane");
    server.sockets.replayEvents(buildInboundEvents(volume, eventCount));
    log.clear();
    let statementCount;
    const unsubscribe = device.workspace.realtime.status.subscribe(() => {
      statementCount = log.statements.length;
    });
    await device.setNetworkMode("online");
    await waitUntilOnline(device);
    unsubscribe();
    return statementCount;
  }

  beforeEach(openThread);

  it("applies 5,000 events in one transaction per page", async () => {
    await catchUp(5000);

    const cursorWrites = log.statements.filter(({ sql }) =>
      sql.startsWith("REPLACE INTO event_cursor")
    );
    expect(cursorWrites).toHaveLength(5000 / EVENT_PAGE_SIZE);
    expect(device.workspace.cache.getEventCursor()).toBe(5000);
  });

  it("runs a bounded number of statements per page of events", async () => {
    const onePageCount = await catchUp(EVENT_PAGE_SIZE);
    const tenPageCount = await catchUp(10 * EVENT_PAGE_SIZE);

    expect(onePageCount).toBeLessThan(EVENT_PAGE_SIZE / 10);
    expect(tenPageCount).toBeLessThanOrEqual(10 * onePageCount);
  });
});
