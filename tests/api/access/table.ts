import { randomUUID } from 'node:crypto';
import { CHICAGO } from '@hereabouts/dev/protocol';

// What each caller gets from each route and socket event: OK, or the code of the refusal.
// A guest is not signed in and a newcomer has no profile. The stranger is a member with no part in
// the scene. The host owns it, and is no moderator. None of this is read from the contract, so a
// wrong `access` there fails here.

export const OK = 'ok';

const ANYONE = { guest: OK, newcomer: OK, suspended: OK, stranger: OK, host: OK };
const SESSIONS = { ...ANYONE, guest: 'signed_out' };
const ACCOUNTS = { ...SESSIONS, suspended: 'suspended' };
const MEMBERS = { ...ACCOUNTS, newcomer: 'profile_required' };
const HOST = { ...MEMBERS, stranger: 'host_only' };
const IN_CHAT = { ...MEMBERS, stranger: 'chat_not_available' };
const MODERATORS = membersGet('forbidden');

function membersGet(code) {
  return { ...MEMBERS, stranger: code, host: code };
}

function everyoneGets(code) {
  return { guest: code, newcomer: code, suspended: code, stranger: code, host: code };
}

const body = (fields) => () => ({ body: fields });
const query = (fields) => () => ({ query: fields });
const theEvent = ({ event }) => ({ params: { id: event.id } });
const theEventWith = (fields) => (scene) => ({ ...theEvent(scene), body: fields });
const theRequest = ({ event, asker }) => ({ params: { id: event.id, userId: asker.id } });
const theSeat = ({ event, friend }) => ({ params: { id: event.id, userId: friend.id } });
const theCover = ({ event }) => ({ params: { id: event.coverUrl.split('/').at(-1) } });
const theChat = ({ event }) => ({ params: { id: event.conversationId } });
const theAsker = ({ asker }) => ({ params: { id: asker.id } });
const toTheAsker = ({ asker }) => ({ body: { userId: asker.id } });
const anotherEvent = ({ event: { category, startAt, location } }) => ({
  body: { title: 'Picnic', placeName: 'Park', visibility: 'public', category, startAt, location },
});

const BBOX = '-88,41,-87,42';
const NO_TOKEN = { identityToken: 'none', authorizationCode: 'none', nonce: 'none' };
const PROFILE = {
  displayName: 'Sam',
  birthDate: '1990-01-01',
  interests: [],
  photoUrls: [],
  cityId: CHICAGO.cityId,
};

export const ROUTES = {
  health: [ANYONE],
  termsPage: [ANYONE],
  privacyPage: [ANYONE],
  supportPage: [ANYONE],
  eventLinkPage: [ANYONE, theEvent],
  requestsLinkPage: [ANYONE, theEvent],
  plansLinkPage: [ANYONE],

  getSignInProviders: [ANYONE],
  startEmailSignIn: [ANYONE, body({ email: 'sam@hereabouts.test' })],
  verifyEmailSignIn: [
    everyoneGets('code_expired'),
    ({ host }) => ({ body: { email: host.email, code: '000000' } }),
  ],
  signInWithApple: [everyoneGets('identity_rejected'), body(NO_TOKEN)],
  signInWithGoogle: [everyoneGets('identity_rejected'), body(NO_TOKEN)],
  signOut: [SESSIONS],
  deleteMe: [SESSIONS],
  getContact: [SESSIONS],

  createProfile: [{ ...membersGet('profile_exists'), newcomer: OK }, body(PROFILE)],
  getMe: [MEMBERS],
  updateMe: [MEMBERS, body({ bio: 'Hello' })],
  updateLocation: [MEMBERS, body(CHICAGO.centre)],
  forgetLocation: [MEMBERS],
  registerPushToken: [MEMBERS, body({ token: 'phone', platform: 'ios' })],
  redeemReceipt: [membersGet('receipt_unknown'), body({ receipt: 'none' })],
  startBoost: [membersGet('premium_required')],

  uploadPhoto: [
    { ...membersGet('photo_unreadable'), newcomer: 'photo_unreadable' },
    query({ purpose: 'chat' }),
  ],
  getPhoto: [{ ...ACCOUNTS, newcomer: 'not_found', stranger: 'not_found' }, theCover],
  searchCities: [ACCOUNTS, query({ q: 'Chicago' })],
  searchPlaces: [ACCOUNTS, query({ q: 'Hush' })],
  describeSpot: [ACCOUNTS, body(CHICAGO.centre)],

  getMapEvents: [MEMBERS, query({ bbox: BBOX })],
  getPlans: [MEMBERS],
  createEvent: [MEMBERS, anotherEvent],
  getEvent: [MEMBERS, theEvent],
  updateEvent: [HOST, theEventWith({ maxParticipants: 9 })],
  cancelEvent: [HOST, theEvent],
  joinEvent: [MEMBERS, theEvent],
  leaveEvent: [{ ...MEMBERS, host: 'host_cannot_leave' }, theEvent],
  setRequestNote: [membersGet('join_request_gone'), theEventWith({ note: 'Hello' })],
  getJoinRequests: [HOST, theEvent],
  approveRequest: [HOST, theRequest],
  declineRequest: [HOST, theRequest],
  getParticipants: [{ ...MEMBERS, stranger: 'guests_hidden' }, theEvent],
  removeParticipant: [HOST, theSeat],

  getConversations: [MEMBERS],
  getConversation: [IN_CHAT, theChat],
  getMessages: [IN_CHAT, theChat],
  deleteMessage: [{ ...MEMBERS, stranger: 'not_found' }, ({ message }) => ({ params: message })],

  getPeople: [MEMBERS],
  getMember: [MEMBERS, ({ host }) => ({ params: { id: host.id } })],
  getVisitors: [MEMBERS],
  getFriends: [MEMBERS],
  getFriendRequests: [MEMBERS],
  getFriendCounts: [MEMBERS],
  requestFriend: [MEMBERS, toTheAsker],
  acceptFriend: [{ ...MEMBERS, stranger: 'friend_request_gone' }, theAsker],
  declineFriend: [MEMBERS, theAsker],
  cancelFriendRequest: [MEMBERS, theAsker],
  unfriend: [MEMBERS, ({ friend }) => ({ params: { id: friend.id } })],

  blockMember: [MEMBERS, toTheAsker],
  getBlocked: [MEMBERS],
  unblockMember: [MEMBERS, ({ asker }) => ({ params: { userId: asker.id } })],
  report: [
    { ...MEMBERS, stranger: 'not_found', host: 'not_yourself' },
    ({ message }) => ({ body: { targetType: 'message', targetId: message.id, reason: 'spam' } }),
  ],
  getPose: [MEMBERS],
  requestVerification: [
    membersGet('profile_photo_required'),
    ({ event }) => ({ body: { selfieUrl: event.coverUrl } }),
  ],

  getCases: [MODERATORS],
  resolveCase: [
    MODERATORS,
    ({ reportCase }) => ({ params: reportCase, body: { action: 'dismiss', reportCount: 1 } }),
  ],
  getVerifications: [MODERATORS],
  reviewVerification: [
    MODERATORS,
    () => ({ params: { id: randomUUID() }, body: { verdict: 'approved' } }),
  ],
  getSuspensions: [MODERATORS],
  liftSuspension: [MODERATORS, ({ suspended }) => ({ params: { userId: suspended.id } })],
};

const inTheChat =
  (fields) =>
  ({ event }) => ({ conversationId: event.conversationId, ...fields });

export const SOCKET_EVENTS = {
  'event:watch': [MEMBERS, ({ event }) => ({ eventIds: [event.id] })],
  'map:watch': [MEMBERS, () => ({ bbox: BBOX })],
  'conversation:join': [IN_CHAT, inTheChat()],
  'message:send': [IN_CHAT, inTheChat({ clientId: 'one', text: 'Hello' })],
  'message:read': [IN_CHAT, inTheChat({ seq: 1 })],
};
