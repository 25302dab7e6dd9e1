export interface SocketListener {
  onOpen(): void;
  onMessage(text: string): void;
  onClose(code: number | undefined): void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

export type SocketFactory = (url: string, listener: SocketListener) => Socket;
