/** What the app needs to download and open one stored file. */
export interface MediaReference {
  id: string;
  /** A path relative to the API's address. */
  url: string;
  fileName: string;
  mime: string;
  size: number;
}
