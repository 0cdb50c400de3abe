import { configure } from '@testing-library/react-native';
import { Link } from '../../support/link';
import { startHostedServer } from '../../support/server/hosted-server';
import { World } from '../../support/world';
import { Phone } from './phone';

export * from './answers';
export * from './gestures';

/** A phone with the real app, and a real server for it to talk to, both emptied between tests. */
export function setUpPhone(serverOptions) {
  const world = new World();
  const phone = new Phone();
  let server;
  let link;

  beforeAll(async () => {
    configure({ asyncUtilTimeout: 20_000 });
    // Replies and socket events arrive when they will, so there is no `act` to wrap them in.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    server = await startHostedServer(serverOptions);
    link = await Link.to(server.url);
    world.attach(server.url);
    world.restartServer = server.restart;
  });
  beforeEach(async () => {
    jest.clearAllMocks();
    await world.reset();
    await phone.reset(world, link);
  });
  afterAll(async () => {
    await world.reset();
    link.close();
    await server.stop();
  });

  return { world, phone };
}
