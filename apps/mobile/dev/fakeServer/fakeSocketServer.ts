import type { Schemas, ServerEvent } from "@trato/shared/api";
import type { SocketFactory, SocketListener } from "../../src/platform/socket";

type WithoutSequence<Event> = Event extends unknown
  ? Omit<Event, "sequence">
  : never;
export type ScriptedEvent = WithoutSequence<ServerEvent>;

/** Holds an event log, and replays scripted events to the connected sockets. */
export class FakeSocketServer {
  private readonly events: ServerEvent[] = [];
  private readonly listeners = new Set<SocketListener>();

  get lastSequence(): number {
    return this.events.length;
  }

  readonly openSocket: SocketFactory = (_url, listener) => {
    queueMicrotask(() => listener.onOpen());
    return {
      send: () => {
        this.listeners.add(listener);
        listener.onMessage(
          JSON.stringify(this.getEventPage(this.lastSequence))
        );
      },
      close: () => {
        if (this.listeners.delete(listener)) listener.onClose(undefined);
      }
    };
  };

  replayEvents(events: ScriptedEvent[]): void {
    const afterSequence = this.lastSequence;
    events.forEach(event =>
      this.events.push({ ...event, sequence: this.lastSequence + 1 })
    );
    const frame = JSON.stringify(this.getEventPage(afterSequence));
    this.listeners.forEach(listener => listener.onMessage(frame));
  }

  closeSockets(code: number): void {
    const listeners = [...this.listeners];
    this.listeners.clear();
    listeners.forEach(listener => listener.onClose(code));
  }

  getEventPage(afterSequence: number, limit = Infinity): Schemas["EventPage"] {
    const lastSequence = Math.min(afterSequence + limit, this.lastSequence);
    return {
      items: this.events.slice(afterSequence, lastSequence),
      after_sequence: afterSequence,
      last_sequence: lastSequence,
      has_more: lastSequence < this.lastSequence
    };
  }
}
