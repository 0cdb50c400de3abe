import { Client } from './client';
import { TestMember } from './member';

/** A running test server, as every test layer drives it. */
export class World {
  sockets = [];
  aheadMs = 0;
  memberDefaults = {};

  attach(url) {
    this.url = url;
    /** Someone who is not signed in. */
    this.guest = new Client(url);
  }

  /**
   * A new member in Chicago's Loop. `options` takes the profile's fields, and `email`, `role`,
   * `premium`, `position` (null for none), `hasFace` and `onboarded`.
   */
  async member(options) {
    return new TestMember(
      this,
      await this.guest.control('/test/members', { ...this.memberDefaults, ...options }),
    );
  }

  members(count, options) {
    return Promise.all(Array.from({ length: count }, () => this.member(options)));
  }

  /** The server's time, `ms` from now, in ISO 8601. */
  timeIn(ms) {
    return new Date(Date.now() + this.aheadMs + ms).toISOString();
  }

  async advanceClock(ms) {
    this.aheadMs += ms;
    await this.guest.control('/test/clock', { aheadMs: this.aheadMs });
  }

  finishJobs() {
    return this.guest.control('/test/finish-jobs');
  }

  /** All mail to an address, oldest first, once queued mail has gone out. */
  async mailTo(email) {
    await this.finishJobs();
    const { data } = await this.guest.http.get('/dev/mail');
    return data.filter((mail) => mail.to === email);
  }

  async signInCodeOf(email) {
    const mail = await this.mailTo(email);
    return mail.at(-1).text.match(/\d{6}/)[0];
  }

  jpeg(size) {
    return this.guest.control('/test/jpeg', size, { responseType: 'arraybuffer' });
  }

  async reset() {
    for (const socket of this.sockets.splice(0)) socket.close();
    await this.guest.control('/test/reset');
    await this.advanceClock(-this.aheadMs);
  }
}
