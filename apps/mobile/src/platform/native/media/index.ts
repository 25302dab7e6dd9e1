import type { MediaAdapters } from "../../media";

export function createNativeMediaAdapters(): MediaAdapters {
  return {};
}
