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

  private hasMissingPages(): boolean {
    return (
      this.hasUnloadedPages() &&
      this.loadedPageCount < this.state.getState().pageCount
    );
  }

  private async loadMissingPages(): Promise<void> {
    if (this.pendingLoad === null && this.hasMissingPages()) {
      this.state.setState({ isLoading: true, errorCode: null });
      this.pendingLoad = this.fetchPages();
    }
    await this.pendingLoad;
  }

  private async fetchPages(): Promise<void> {
    let errorCode: string | null = null;
    try {
      while (this.hasMissingPages()) await this.fetchNextPage();
    } catch (error) {
      errorCode = getErrorCode(error);
    }
    // Cleared first, because a subscriber can react to the new state by requesting another page.
    this.pendingLoad = null;
    this.state.setState({ isLoading: false, errorCode });
  }

  private async fetchNextPage(): Promise<void> {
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
}
