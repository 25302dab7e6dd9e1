import { FakeHttpServer } from "./fakeHttpServer";
import { FakeSocketServer, type ScriptedEvent } from "./fakeSocketServer";
import { RecordStore } from "./recordStore";
import {
  addAccountRoutes,
  buildOrganization,
  buildUser
} from "./routes/accounts";
import { addAssistantRoutes } from "./routes/assistant";
import { addConversationRoutes } from "./routes/conversations";
import { addMediaRoutes } from "./routes/media";
import { addMyDayRoutes } from "./routes/myDay";
import { addPipelineRoutes } from "./routes/pipelines";
import { addRecordRoutes } from "./routes/records";

export const EVENT_PAGE_SIZE = 500;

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
      this.sockets.getEventPage(query.after_sequence, EVENT_PAGE_SIZE)
    );
    addAccountRoutes(this);
    addConversationRoutes(this);
    addAssistantRoutes(this);
    addMediaRoutes(this);
    addMyDayRoutes(this);
    addPipelineRoutes(this);
    addRecordRoutes(this);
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
