import { appPaths } from '@hereabouts/contract';
import { configuredDatabaseUrl } from '@hereabouts/dev/server/database';
import { screen } from '@testing-library/react-native';
import { Link } from '../../support/link';
import { setUpPhone } from '../support';

const serverOptions = {};
let database;

beforeAll(async () => {
  database = await Link.to(configuredDatabaseUrl());
  serverOptions.postgresUrl = database.url;
});
const { world, phone } = setUpPhone(serverOptions);
afterEach(() => database.restore());
afterAll(() => database.close());

test('a server without its database shows as Offline, and the member stays signed in', async () => {
  const [member, host] = await world.members(2);
  const event = await host.createEvent({ title: 'Sunrise swim' });
  await phone.launchAs(member);

  database.cut();
  phone.openLink(appPaths.event(event.id));
  await screen.findByText(/^Offline/);
  database.restore();

  expect(await screen.findByText('Sunrise swim')).toBeOnTheScreen();
  expect(await phone.outside.tokenStore.read()).toBe(member.token);
});
