import type { Records } from "@trato/shared/api";
import { migrateDatabase } from "../data/database";
import { DraftRepository } from "../data/draftRepository";
import { MediaFileRepository } from "../data/mediaFileRepository";
import { RecentRecordRepository } from "../data/recentRecordRepository";
import { RecordCache } from "../data/recordCache";
import { UNSENT_MIGRATIONS } from "../data/unsentMigrations";
import type { PlatformAdapters } from "../platform/adapters";
import type { SqliteDatabase } from "../platform/sqlite";
import type { ApiClient } from "./api/apiClient";
import { logWarning } from "./logger";
import { AudioPlayback } from "./media/audioPlayback";
import { MediaStore } from "./media/mediaStore";
import { MediaUploader } from "./media/mediaUploader";
import { TransferClient } from "./media/transferClient";
import { Outbox } from "./outbox/outbox";
import { OutboxSender } from "./outbox/outboxSender";
import type { Membership } from "./session/session";
import { EventSync } from "./sync/eventSync";
import { RealtimeConnection } from "./sync/realtimeConnection";

/** One signed-in user's databases, files and connections. */
export class Workspace {
  readonly cache: RecordCache;
  readonly recentRecords: RecentRecordRepository;
  readonly drafts: DraftRepository;
  readonly outbox: Outbox;
  readonly media: MediaStore;
  readonly uploader: MediaUploader;
  readonly audio: AudioPlayback;
  readonly sync: EventSync;
  readonly realtime: RealtimeConnection;
  private readonly cacheDatabase: SqliteDatabase;
  private readonly unsentDatabase: SqliteDatabase;
  private readonly outboxSender: OutboxSender;

  /** A new cache follows the events after `eventSequence`; without it, the server is asked. */
  constructor(
    platform: PlatformAdapters,
    readonly api: ApiClient,
    readonly membership: Membership,
    eventSequence?: number
  ) {
    const cacheFileName = `cache-${membership.user.id}.sqlite`;
    this.cacheDatabase = platform.sqlite.openDatabase(cacheFileName);
    try {
      this.cache = new RecordCache(this.cacheDatabase);
    } catch (error) {
      logWarning("cache", error);
      this.cacheDatabase.deleteFile();
      this.cacheDatabase = platform.sqlite.openDatabase(cacheFileName);
      this.cache = new RecordCache(this.cacheDatabase);
    }
    if (eventSequence !== undefined && this.cache.getEventCursor() === null) {
      this.cache.resetRecords(eventSequence);
    }
    this.recentRecords = new RecentRecordRepository(this.cacheDatabase);

    this.unsentDatabase = platform.sqlite.openDatabase(
      `unsent-${membership.user.id}.sqlite`
    );
    migrateDatabase(this.unsentDatabase, UNSENT_MIGRATIONS);
    this.drafts = new DraftRepository(this.unsentDatabase);
    this.outbox = new Outbox(this.unsentDatabase, this.cache);

    const { files } = platform.media;
    const transfers = new TransferClient(platform.apiUrl, api, files);
    this.media = new MediaStore(
      membership.user.id,
      files,
      transfers,
      new MediaFileRepository(this.cacheDatabase),
      this.cache,
      this.outbox
    );
    this.audio = new AudioPlayback(this.media);
    this.uploader = new MediaUploader(transfers, this.outbox);
    this.outboxSender = new OutboxSender(
      this.outbox,
      api,
      this.cache,
      this.uploader
    );

    this.sync = new EventSync(api, this.cache, () => this.getAccessScope());
    this.realtime = new RealtimeConnection(platform, api.tokens, this.sync);
    this.realtime.status.subscribe(status => {
      if (status === "online") this.outboxSender.resumeSending();
    });
  }

  getUser(): Records["user"] {
    return (
      this.cache.getRecord("user", this.membership.user.id) ??
      this.membership.user
    );
  }

  getOrganization(): Records["organization"] {
    const { organization } = this.membership;
    return (
      this.cache.getRecord("organization", organization.id) ?? organization
    );
  }

  getCurrentTime(): Date {
    return this.api.transport.getServerTime();
  }

  close(): void {
    this.stopNetworking();
    this.cacheDatabase.close();
    this.unsentDatabase.close();
  }

  /** Closes the workspace and deletes what the server can supply again. */
  eraseCache(): void {
    this.stopNetworking();
    this.cacheDatabase.deleteFile();
    this.unsentDatabase.close();
  }

  /** Closes the workspace and deletes all of the user's data. */
  eraseData(): void {
    this.stopNetworking();
    this.cacheDatabase.deleteFile();
    this.unsentDatabase.deleteFile();
    this.media.eraseFiles();
  }

  private getAccessScope(): string {
    return [
      this.getUser().role,
      ...this.getOrganization().plan_features
    ].join();
  }

  private stopNetworking(): void {
    this.realtime.close();
    this.outboxSender.close();
    this.uploader.close();
    this.media.close();
  }
}
