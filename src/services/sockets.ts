export interface SocketHandlers {
  onOpen(): void;
  onMessage(text: string): void;
  /** Also called when the connection cannot be established. */
  onClose(code: number | undefined): void;
}

export interface Socket {
  send(text: string): void;
  /** No handler is called afterwards. */
  close(): void;
}

export interface SocketService {
  connect(url: string, handlers: SocketHandlers): Socket;
}

/** Uses the runtime's standard `WebSocket`. */
export const sockets: SocketService = {
  connect(url, handlers) {
    const socket = new WebSocket(url);
    socket.onopen = () => handlers.onOpen();
    socket.onmessage = event => handlers.onMessage(event.data);
    socket.onclose = event => handlers.onClose(event.code);
    return {
      send: text => socket.send(text),
      close() {
        socket.onopen = null;
        socket.onmessage = null;
        socket.onclose = null;
        socket.close();
      },
    };
  },
};
