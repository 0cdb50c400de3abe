import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { vi } from 'vitest';
import { Client } from '../client';
import { TestMember } from '../member';

const START_TIMEOUT_MS = 50_000;
const { scripts } = JSON.parse(readFileSync('package.json', 'utf8'));

/** What `npm start` runs, in a process of its own, on the database, photos and mailbox of `world`. */
export class ReleaseServer {
  log = '';

  constructor(world, settings = {}) {
    const { DATABASE_URL, PUBLIC_URL, SECRET_KEY, SMTP_URL, MAIL_FROM, MEDIA_DIR } =
      world.server.ctx.settings;
    const shared = { DATABASE_URL, PUBLIC_URL, SECRET_KEY, SMTP_URL, MAIL_FROM, MEDIA_DIR };
    const own = { HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'info', REDIS_URL: '' };

    // Without npm in between, a signal reaches the server itself.
    const [command, ...args] = scripts.start.split(' ');
    this.process = spawn(command, args, {
      env: { ...process.env, ...shared, ...own, ...settings },
    });
    this.exitCode = once(this.process, 'close').then(([code]) => code);
    for (const output of [this.process.stdout, this.process.stderr]) {
      output.on('data', (text) => (this.log += text));
    }
  }

  static async start(world, settings) {
    const server = new ReleaseServer(world, settings);
    [, server.url] = await server.logged(/listening at (http:[^"]+)/);
    server.guest = new Client(server.url);
    return server;
  }

  logged(pattern) {
    return vi.waitFor(() => {
      const match = this.log.match(pattern);
      if (!match) throw new Error(`The server never logged ${pattern}:\n${this.log}`);
      return match;
    }, START_TIMEOUT_MS);
  }

  /** The same member, calling this server. */
  serve(member) {
    return new TestMember(Object.create(member.world, { url: { value: this.url } }), member);
  }

  stop(signal = 'SIGTERM') {
    this.process.kill(signal);
    return this.exitCode;
  }
}
