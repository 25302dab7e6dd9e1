import { FakeHttpServer } from "./fakeHttpServer";
import { FakeSocketServer, type ScriptedEvent } from "./fakeSocketServer";
import { RecordStore } from "./recordStore";
import {
  addAccountRoutes,
  buildOrganization,
  buildUser
} from "./routes/accounts";
import { addConversationRoutes } from "./routes/conversations";

/** An in-memory Trato server with one signed-in user, for component tests. */
export class FakeServer {
  readonly records = new RecordStore();
  readonly sockets = new FakeSocketServer();
  readonly http = new FakeHttpServer(() => this.sockets.lastSequence);
  readonly userId = this.records.saveRecord("user", buildUser()).id;
  readonly orgId = this.records.saveRecord("organization", buildOrganization())
    .id;

  constructor() {
    this.http.setRoute("get", "/health", () => ({ status: "ok" as const }));
    this.http.setRoute("get", "/events", ({ query }) =>
      this.sockets.getEventPage(query.after_sequence)
    );
    addAccountRoutes(this);
    addConversationRoutes(this);
  }

  /** Stores each event's record and replays the events, as a colleague's write would. */
  publishEvents(...events: ScriptedEvent[]): void {
    for (const event of events) {
      if (event.type !== "record.removed")
        this.records.saveRecord(event.record_type, event.data);
    }
    this.sockets.replayEvents(events);
  }
}
