import { deepStrictEqual } from 'node:assert';
import { toHttpRequest } from '@hereabouts/contract';
import { create as createAxios } from 'axios';

/** The server's "no", as tests see it: `await expect(…).rejects.toMatchObject({ code })`. */
export class Refused extends Error {
  constructor(body, status) {
    super(body.message);
    Object.assign(this, { code: body.code, fields: body.fields, status });
  }
}

/** Parsing drops what the schema does not name, so a difference is a field that leaked. */
export function expectExactly(schema, value) {
  const plain = (data) => JSON.parse(JSON.stringify(data));
  deepStrictEqual(plain(value), plain(schema.parse(value)));
  return value;
}

/** Calls the API over HTTP, and holds every reply to the contract. */
export class Client {
  constructor(url, token) {
    this.url = url;
    this.token = token;
    this.http = createAxios({
      baseURL: url,
      adapter: 'http',
      proxy: false,
      headers: token ? { authorization: `Bearer ${token}` } : {},
      validateStatus: null,
    });
  }

  async call(route, request) {
    const { status, data } = await this.http.request(toHttpRequest(route, request));
    if (status >= 400) throw new Refused(data, status);
    return route.reply ? expectExactly(route.reply, data) : data;
  }

  /** Calls a route that exists only for tests. */
  async control(path, body = {}, options = {}) {
    const { status, data } = await this.http.post(path, body, options);
    if (status >= 400) throw new Error(`${path} failed: ${JSON.stringify(data)}`);
    return data;
  }
}
