import type { Records, RecordType } from "@trato/shared/api";
import { createStore } from "zustand/vanilla";
import { getErrorCode } from "../api/errors";
import type { ApiRequest } from "../api/requests";
import type { EventSync } from "./eventSync";

export interface RecordPage<Type extends RecordType> {
  items: Records[Type][];
  next_cursor: string | null;
}

export interface LoadState {
  isLoading: boolean;
  errorCode: string | null;
}

/** Copies the pages of one server list into the cache, as far as the user has scrolled. */
export class PageLoader<Type extends RecordType> {
  readonly state = createStore<LoadState & { pageCount: number }>(() => ({
    isLoading: true,
    errorCode: null,
    pageCount: 1
  }));
  private loadedPageCount = 0;
  private nextCursor: string | null = null;
  private pendingLoad: Promise<void> | null = null;

  constructor(
    private readonly sync: EventSync,
    private readonly recordType: Type,
    private readonly request: ApiRequest<RecordPage<Type>>
  ) {}

  async reloadPages(): Promise<void> {
    await this.pendingLoad;
    this.loadedPageCount = 0;
    this.nextCursor = null;
    await this.loadMissingPages();
  }

  /** Shows one more page of cached rows at once, and fetches it. */
  showNextPage(): void {
    this.state.setState(state => ({ pageCount: state.pageCount + 1 }));
    void this.loadMissingPages();
  }

  hasUnloadedPages(): boolean {
    return this.loadedPageCount === 0 || this.nextCursor !== null;
  }

  private loadMissingPages(): Promise<void> {
    this.pendingLoad ??= this.fetchPages().finally(() => {
      this.pendingLoad = null;
    });
    return this.pendingLoad;
  }

  private async fetchPages(): Promise<void> {
    this.state.setState({ isLoading: true, errorCode: null });
    try {
      while (
        this.hasUnloadedPages() &&
        this.loadedPageCount < this.state.getState().pageCount
      ) {
        const request = {
          ...this.request,
          query: { ...this.request.query, cursor: this.nextCursor }
        };
        const page = await this.sync.fetchRecords(request, ({ items }) => ({
          [this.recordType]: items
        }));
        this.nextCursor = page.next_cursor;
        this.loadedPageCount += 1;
      }
      this.state.setState({ isLoading: false });
    } catch (error) {
      this.state.setState({ isLoading: false, errorCode: getErrorCode(error) });
    }
  }
}
