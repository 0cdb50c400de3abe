import { api } from '@hereabouts/contract';
import { usePretendLocation } from '@hereabouts/dev/stand-ins/location';
import { screen } from '@testing-library/react-native';
import { fill, setUpPhone, tap } from '../support';

const { world, phone } = setUpPhone();
let newcomer;

beforeEach(async () => {
  newcomer = await world.member({ onboarded: false });
  await phone.launchAs(newcomer);
});

async function introduce({ month = '5', day = '17', year = '1995' } = {}) {
  await fill('Name', ' Zoë ');
  await fill('Birth month', month);
  await fill('Day', day);
  await fill('Year', year);
  await tap('Next');
}

async function goOnFrom(heading) {
  await screen.findByText(heading);
  await tap('Next');
}

async function finish() {
  await tap('Start exploring');
  await phone.connected();
  return newcomer.call(api.getMe);
}

test('acceptance 1: someone aged 17 is refused', async () => {
  await introduce({ month: '1', day: '1', year: String(new Date().getUTCFullYear() - 17) });

  expect(await screen.findByText('You must be 18 or older')).toBeOnTheScreen();
  expect(screen.getByText('Step 1 of 4')).toBeOnTheScreen();
});

test('a birth date that does not exist is refused', async () => {
  await introduce({ month: '2', day: '30' });

  expect(await screen.findByText('Enter a real month, day and year')).toBeOnTheScreen();
});

test('a birth date may be typed with slashes', async () => {
  await introduce({ month: '5/', day: '7/' });

  expect(await screen.findByText('Step 2 of 4')).toBeOnTheScreen();
});

test('the four steps make the profile', async () => {
  await tap('Woman', 'radio');
  await introduce();
  await tap('Nightlife', 'checkbox');
  await tap('Next');
  await tap('Add a photo');
  await tap('Choose from library');
  await goOnFrom('Change photo');
  await tap('Use my location');
  await screen.findByText('Chicago');

  expect(await finish()).toMatchObject({
    displayName: 'Zoë',
    birthDate: '1995-05-17',
    gender: 'woman',
    interests: ['nightlife'],
    photoUrls: [expect.any(String)],
    city: { name: 'Chicago' },
  });
});

test('with location denied, the member searches for their city', async () => {
  usePretendLocation.setState({ access: 'denied' });
  await introduce();
  await goOnFrom('What are you into?');
  await goOnFrom('Show your face');
  await tap('Use my location');
  await screen.findByText(/so choose your city/);

  await tap(/^Search for your city/);
  await fill('Search cities', 'berlin');
  await tap(/Germany/);

  expect((await finish()).city.country).toBe('Germany');
});

test('a photo that failed to upload can be retried without picking it again', async () => {
  await introduce();
  await goOnFrom('What are you into?');
  phone.link.cut();
  await tap('Add a photo');
  await tap('Take a photo');
  await screen.findByText(/^The photo wasn’t added/);
  phone.link.restore();

  await tap('Retry');

  expect(await screen.findByText('Change photo')).toBeOnTheScreen();
  expect(phone.outside.photos.pick).toHaveBeenCalledTimes(1);
});

test('a photo that fails after the newcomer has gone on says so on the last step', async () => {
  await introduce();
  await goOnFrom('What are you into?');
  phone.link.swallow('requests');
  await tap('Add a photo');
  await tap('Take a photo');
  await screen.findByRole('button', { name: 'Add a photo', busy: true });
  await goOnFrom('Show your face');
  await screen.findByText('Where are you?');

  phone.link.cut();

  expect(await screen.findByText(/^The photo wasn’t added/)).toBeOnTheScreen();
});
