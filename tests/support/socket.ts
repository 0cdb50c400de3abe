import { randomUUID } from 'node:crypto';
import { clientEvents, serverEvents } from '@hereabouts/contract';
import { io } from 'socket.io-client';
import { expectExactly, Refused } from './client';

const ACK_TIMEOUT_MS = 15_000;

/** A member's socket, which remembers everything that it hears. */
export class TestSocket {
  constructor(url, token) {
    this.heard = [];
    this.io = io(url, {
      auth: { token },
      transports: ['websocket'],
      forceNew: true,
      reconnection: false,
    });
    this.io.onAny((name, payload) => this.heard.push({ name, payload }));
  }

  connected() {
    return new Promise((resolve, reject) => {
      this.io.once('connect', () => resolve(this));
      this.io.once('connect_error', (error) =>
        reject(error.data ? new Refused(error.data) : error),
      );
    });
  }

  async ask(name, payload) {
    const ack = await this.io.timeout(ACK_TIMEOUT_MS).emitWithAck(name, payload);
    if (ack.error) throw new Refused(ack.error);
    return expectExactly(clientEvents[name].reply, ack);
  }

  /** `content` is the text, or any fields of `message:send`. */
  async send(conversationId, content) {
    const fields = typeof content === 'string' ? { text: content } : content;
    const { message } = await this.ask('message:send', {
      conversationId,
      clientId: randomUUID(),
      ...fields,
    });
    return message;
  }

  /** The payloads of every `name` event that the server has sent to this socket so far. */
  async received(name) {
    // Any ack arrives after all that was sent before it.
    await this.io.timeout(ACK_TIMEOUT_MS).emitWithAck('round-trip');
    return this.heard
      .filter((event) => event.name === name)
      .map(({ payload }) => expectExactly(serverEvents[name], payload));
  }

  close() {
    this.io.close();
  }
}
