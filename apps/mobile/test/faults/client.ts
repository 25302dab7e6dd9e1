import { Random } from "./random";
import { UnreliableNetwork } from "./unreliableNetwork";

const UNANSWERED_ERROR_CODES = ["network_error", "server_error"];
const MAX_PAGE_SIZE = 200;

/** A signed-in phone on an unreliable network, with a log of what its user did and was shown. */
export class Client {
  /** Every outbox entry, by id, in the order of its creation. */
  writes = new Map();
  /** By entry id: the error code of each write that was ever shown as failed or reverted. */
  shownErrors = new Map();
  revertedIds = new Set();

  constructor(name, device) {
    this.name = name;
    this.device = device;
    this.random = new Random(name);
    this.restartApp();
  }

  get workspace() {
    const { workspace } = this.device;
    if (!workspace) throw new Error(`client "${this.name}" was signed out`);
    return workspace;
  }

  restartApp() {
    if (this.network) this.network.hasProcessEnded = true;
    this.device.stopApp();
    this.network = new UnreliableNetwork(this.device.network, this.random);
    const { httpAdapter, openSocket } = this.network;
    Object.assign(this.device.platform, { httpAdapter, openSocket });
    this.watchOutbox();
  }

  watchOutbox() {
    const { entries, lastRevertedWrite } = this.workspace.outbox;
    entries.subscribe(currentEntries => {
      for (const entry of currentEntries) {
        this.writes.set(entry.id, entry);
        if (entry.errorCode) this.shownErrors.set(entry.id, entry.errorCode);
      }
    });
    lastRevertedWrite.subscribe(({ entry, error }) => {
      this.shownErrors.set(entry.id, error.code);
      this.revertedIds.add(entry.id);
    });
  }

  listCachedRecords(recordType, where) {
    return this.workspace.cache.listRecords({ recordType, where });
  }

  listOutboxEntries() {
    return this.workspace.outbox.entries.getState();
  }

  /** Presses Retry on each write that used its attempts without an answer from the server. */
  retryUnansweredWrites() {
    for (const { id, errorCode } of this.listOutboxEntries()) {
      if (UNANSWERED_ERROR_CODES.includes(errorCode))
        this.workspace.outbox.retryEntry(id);
    }
  }

  /** Returns every write with its outcome. Call it once the outbox has only failed entries. */
  listWrites() {
    const failedIds = new Set(this.listOutboxEntries().map(({ id }) => id));
    return [...this.writes.values()].map(entry => ({
      ...entry,
      clientName: this.name,
      shownError: this.shownErrors.get(entry.id),
      isRejected: failedIds.has(entry.id) || this.revertedIds.has(entry.id)
    }));
  }

  /** Returns every item of a list as the server shows it to this user, without caching it. */
  async fetchAllItems(url, query = {}) {
    const items = [];
    let cursor;
    do {
      const { data } = await this.workspace.api.sendRequest({
        method: "get",
        url,
        query: { ...query, cursor, limit: MAX_PAGE_SIZE }
      });
      items.push(...data.items);
      cursor = data.next_cursor;
    } while (cursor);
    return items;
  }
}
