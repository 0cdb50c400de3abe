import {
  api,
  type ErrorBody,
  errorKinds,
  type PhotoPurpose,
  type ReplyOf,
  type RequestArgs,
  type Route,
  toHttpRequest,
  type UploadedPhoto,
} from '@hereabouts/contract';
import axios, { type AxiosRequestConfig, isAxiosError } from 'axios';
import { outside } from '../outside';
import { heedRefusal, useSession } from '../session/session-state';
import { noAnswer, refusal } from './failure';
import { CALL_TIMEOUT_MS, doubtLink } from './socket';

// Two megabytes over a weak signal need longer than any other call.
const UPLOAD_TIMEOUT_MS = 60_000;

export function bearerHeaders(token: string | null): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

async function sendAs<Reply>(token: string | null, request: AxiosRequestConfig): Promise<Reply> {
  try {
    const { data } = await axios.request<Reply>({
      baseURL: outside().serverUrl,
      headers: bearerHeaders(token),
      timeout: CALL_TIMEOUT_MS,
      ...request,
    });
    return data;
  } catch (error) {
    // A proxy's error page has no code: it is not our server's answer.
    const body = isAxiosError<ErrorBody | undefined>(error) ? error.response?.data : undefined;
    const failure = body?.code ? refusal(body) : noAnswer();
    if (failure.code === 'no_answer' || failure.code === 'unavailable') doubtLink();
    heedRefusal(failure, token);
    throw failure;
  }
}

async function send<Reply>(request: AxiosRequestConfig): Promise<Reply> {
  const { token } = useSession.getState();
  const reply = await sendAs<Reply>(token, request);
  // A reply that outlives its session would be cached for whoever signs in next.
  if (token && token !== useSession.getState().token) {
    throw refusal({ code: 'signed_out', message: errorKinds.signed_out.message });
  }
  return reply;
}

/** Calls a route of the contract. It rejects with a `Failure`. */
export function call<R extends Route>(route: R, ...[request]: RequestArgs<R>): Promise<ReplyOf<R>> {
  return send(toHttpRequest(route, request));
}

/** For the calls that end a session, which must go through though the app has let go of it. */
export function callAs(
  token: string | null,
  route: typeof api.signOut | typeof api.deleteMe,
): Promise<void> {
  return sendAs(token, toHttpRequest(route));
}

export async function uploadPhoto(
  localUri: string,
  purpose: PhotoPurpose,
  onProgress?: (fraction: number) => void,
): Promise<UploadedPhoto> {
  return send({
    ...toHttpRequest(api.uploadPhoto, { query: { purpose } }),
    data: await outside().photos.toFormData(localUri),
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
  });
}
