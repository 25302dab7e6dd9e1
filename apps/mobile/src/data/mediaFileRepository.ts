import type { SqliteDatabase } from "../platform/sqlite";

export type MediaVariant = "original" | "thumbnail";

export type StoredFile = {
  mediaId: string;
  variant: MediaVariant;
  path: string;
  size: number;
};

const COLUMNS = "media_id AS mediaId, variant, path, size";

/** The index, in the cache's database, of the complete files that the server also has. */
export class MediaFileRepository {
  constructor(private readonly database: SqliteDatabase) {}

  listFiles(): StoredFile[] {
    return this.database.execute(`SELECT ${COLUMNS} FROM media_files`);
  }

  saveFile({ mediaId, variant, path, size }: StoredFile): void {
    this.database.execute("REPLACE INTO media_files VALUES (?, ?, ?, ?)", [
      mediaId,
      variant,
      path,
      size
    ]);
  }

  deleteFile({ mediaId, variant }: StoredFile): void {
    this.database.execute(
      "DELETE FROM media_files WHERE media_id = ? AND variant = ?",
      [mediaId, variant]
    );
  }

  /** Deletes and returns the rows whose `media_id` is in no cached record. */
  deleteUnreferencedFiles(): StoredFile[] {
    // The unary plus removes the column's TEXT affinity, which would rule out records_by_media.
    return this.database.execute(
      `DELETE FROM media_files
       WHERE NOT EXISTS (SELECT 1 FROM records WHERE payload ->> 'media_id' = +media_id)
       RETURNING ${COLUMNS}`
    );
  }

  /** Deletes and returns every row. */
  deleteAllFiles(): StoredFile[] {
    return this.database.execute(
      `DELETE FROM media_files RETURNING ${COLUMNS}`
    );
  }
}
