import { createStore } from "zustand/vanilla";
import type { MediaReference } from "./mediaReference";
import type { MediaStore } from "./mediaStore";

const NEXT_RATES = { 1: 1.5, 1.5: 2, 2: 1 } as const;

export interface Clip {
  media: MediaReference;
  isPlaying: boolean;
  positionSeconds: number;
  /** Null until the player has loaded the file. */
  durationSeconds: number | null;
  seekRequest: { positionSeconds: number };
}

/** The one clip that is playing or paused. It is outside the list's rows, which are recycled. */
export class AudioPlayback {
  readonly clip = createStore<Clip | null>(() => null);
  readonly rate = createStore<keyof typeof NEXT_RATES>(() => 1);

  constructor(private readonly mediaStore: MediaStore) {}

  async playClip(media: MediaReference): Promise<void> {
    this.selectClip(media);
    this.updateClip({ isPlaying: true });
    const path = await this.mediaStore.downloadFile(media);
    if (path === null && this.isSelected(media)) this.stopClip();
  }

  pauseClip(): void {
    this.updateClip({ isPlaying: false });
  }

  seekClip(media: MediaReference, positionSeconds: number): void {
    this.selectClip(media);
    this.updateClip({ positionSeconds, seekRequest: { positionSeconds } });
  }

  stopClip(): void {
    this.clip.setState(null, true);
  }

  cycleRate(): void {
    this.rate.setState(rate => NEXT_RATES[rate], true);
  }

  updateClip(fields: Partial<Clip>): void {
    this.clip.setState(clip => clip && { ...clip, ...fields }, true);
  }

  private isSelected(media: MediaReference): boolean {
    return this.clip.getState()?.media.id === media.id;
  }

  private selectClip(media: MediaReference): void {
    if (this.isSelected(media)) return;
    this.clip.setState(
      {
        media,
        isPlaying: false,
        positionSeconds: 0,
        durationSeconds: null,
        seekRequest: { positionSeconds: 0 }
      },
      true
    );
  }
}
