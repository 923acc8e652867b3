import type {Socket, SocketHandlers, SocketService} from 'services/sockets';

/** A test acts as the server through the `emit` methods. */
class FakeSocket implements Socket {
  readonly sentMessages: unknown[] = [];
  isClosed = false;

  constructor(
    readonly url: string,
    private readonly handlers: SocketHandlers,
  ) {}

  send(text: string): void {
    this.sentMessages.push(JSON.parse(text));
  }

  close(): void {
    this.isClosed = true;
  }

  emitOpen(): void {
    this.handlers.onOpen();
  }

  emitMessage(message: object): void {
    this.handlers.onMessage(JSON.stringify(message));
  }

  emitClose(code: number): void {
    this.isClosed = true;
    this.handlers.onClose(code);
  }
}

export class FakeSockets implements SocketService {
  readonly connections: FakeSocket[] = [];

  get latest(): FakeSocket {
    return this.connections[this.connections.length - 1];
  }

  connect(url: string, handlers: SocketHandlers): FakeSocket {
    this.connections.push(new FakeSocket(url, handlers));
    return this.latest;
  }
}
