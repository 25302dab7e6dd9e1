export interface Connectivity {
  /** Reports whether the device has a network, which does not prove that the server answers. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}
