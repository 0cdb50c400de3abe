import { once } from 'node:events';
import { connect, createServer } from 'node:net';

// Only the database's address may leave its port out.
const POSTGRES_PORT = 5432;

/** A relay on this machine that stands for the network in front of a server, and can fail. */
export class Link {
  sockets = new Set();
  isCut = false;
  held = null;
  swallows = { requests: false, replies: false };

  static async to(serverUrl) {
    const link = new Link();
    const target = new URL(serverUrl);
    link.relay = createServer((near) => link.carry(near, target));
    await once(link.relay.listen(0, '127.0.0.1'), 'listening');
    link.url = serverUrl.replace(target.host, `127.0.0.1:${link.relay.address().port}`);
    return link;
  }

  carry(near, { hostname, port }) {
    if (this.isCut) return near.destroy();
    const far = connect(Number(port || POSTGRES_PORT), hostname);

    for (const [from, to, direction] of [
      [near, far, 'requests'],
      [far, near, 'replies'],
    ]) {
      this.sockets.add(from.setNoDelay());
      from.on('data', (bytes) => {
        if (this.held) this.held.push(() => to.write(bytes));
        else if (!this.swallows[direction]) to.write(bytes);
      });
      from.on('error', () => to.destroy());
      from.on('close', () => this.sockets.delete(from) && to.end());
    }
  }

  /** Ends every connection and refuses new ones. */
  cut() {
    this.isCut = true;
    for (const socket of this.sockets) socket.destroy();
  }

  /** Connections stay open, but nothing more arrives in `direction`: `requests` or `replies`. */
  swallow(direction) {
    this.swallows[direction] = true;
  }

  /** Holds back everything, both ways, while `action` runs. Nothing is lost. */
  async delayDuring(action) {
    const held = (this.held = []);
    try {
      await action();
    } finally {
      this.held = null;
      for (const deliver of held) deliver();
    }
  }

  /** Connections that lost bytes cannot go on, so they end here. */
  restore() {
    if (this.swallows.requests || this.swallows.replies) this.cut();
    this.isCut = false;
    this.swallows = { requests: false, replies: false };
  }

  close() {
    this.cut();
    this.relay.close();
  }
}
