import { api } from '@hereabouts/contract';
import { CHICAGO } from '@hereabouts/dev/protocol';
import FormData from 'form-data';
import { Client, Refused } from './client';
import { TestSocket } from './socket';
import { HOUR } from './time';

/** A signed-in member who does things through the API. Anything else is `member.call(api.…)`. */
export class TestMember extends Client {
  constructor(world, { token, id, email, displayName }) {
    super(world.url, token);
    Object.assign(this, { world, id, email, displayName });
  }

  createEvent(fields = {}) {
    const body = {
      title: 'Tacos by the river',
      category: 'food_drink',
      startAt: this.world.timeIn(2 * HOUR),
      location: CHICAGO.centre,
      placeName: 'Riverwalk at Wells Street',
      visibility: 'public',
      ...fields,
    };
    return this.call(api.createEvent, { body });
  }

  getEvent({ id }) {
    return this.call(api.getEvent, { params: { id } });
  }

  updateEvent({ id }, body) {
    return this.call(api.updateEvent, { params: { id }, body });
  }

  cancelEvent({ id }) {
    return this.call(api.cancelEvent, { params: { id } });
  }

  join({ id }) {
    return this.call(api.joinEvent, { params: { id } });
  }

  leave({ id }) {
    return this.call(api.leaveEvent, { params: { id } });
  }

  approve({ id }, guest) {
    return this.call(api.approveRequest, { params: { id, userId: guest.id } });
  }

  decline({ id }, guest) {
    return this.call(api.declineRequest, { params: { id, userId: guest.id } });
  }

  remove({ id }, guest) {
    return this.call(api.removeParticipant, { params: { id, userId: guest.id } });
  }

  updateMe(body) {
    return this.call(api.updateMe, { body });
  }

  async befriend(other) {
    await this.call(api.requestFriend, { body: { userId: other.id } });
    await other.call(api.requestFriend, { body: { userId: this.id } });
  }

  block(other) {
    return this.call(api.blockMember, { body: { userId: other.id } });
  }

  /** Uploads `bytes`, or else a plain JPEG, and returns its URL. */
  async upload(purpose, bytes) {
    const form = new FormData();
    form.append('file', bytes ?? (await this.world.jpeg()), 'photo.jpg');
    const { status, data } = await this.http.post('/media', form, { params: { purpose } });
    if (status >= 400) throw new Refused(data, status);
    return data.url;
  }

  async canLoad(photoUrl) {
    const { status } = await this.http.get(photoUrl);
    return status === 200;
  }

  connect() {
    const socket = new TestSocket(this.url, this.token);
    this.world.sockets.push(socket);
    return socket.connected();
  }

  async send(conversationId, content) {
    this.sendingSocket ??= this.connect();
    return (await this.sendingSocket).send(conversationId, content);
  }
}
