import { unwrap } from '@single-shift/api-client';
import { screen, waitFor } from '@testing-library/react-native';
import { Platform, Share } from 'react-native';
import { redirectSystemPath } from '../src/app/+native-intent';
import { api } from '../src/data/api';
import { launch, tap } from './phone';

// The two presets run side by side on one server.
const WORKER = Platform.OS === 'ios' ? 'sho' : 'daiki';

test('free time is marked on the grid and saved', async () => {
  await launch(WORKER, '/free-time');
  await tap('Sun · Evening', 'checkbox');
  await tap('Add a busy time');
  await tap('All day', 'checkbox');
  await tap('Add');
  await tap('Save');
  await screen.findByText('Saved.');

  expect(await unwrap(api.GET('/me/free-time'))).toMatchObject({
    weeklyHours: [[17, 18, 19, 20], [], [], [], [], [], []],
    busyBlocks: [{ startTime: '05:00', endTime: '05:00' }],
  });
});

test("a suggestion's venue is followed, and its link goes to the phone's share sheet", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await launch(WORKER);
  await tap(/Featured/, 'link');
  await tap('Share this shift');
  await tap('Favourite venue', 'checkbox');

  const [, id] = /\/app\/postings\/(.+)$/.exec(share.mock.lastCall[0].message);
  const { venueName } = await unwrap(api.GET('/postings/{id}', { params: { path: { id } } }));
  await waitFor(async () =>
    expect((await unwrap(api.GET('/saved-searches'))).items).toMatchObject([{ venueName }]),
  );
  expect(redirectSystemPath({ path: `https://shifts.example.com/app/postings/${id}` })).toBe(
    `/postings/${id}`,
  );
});

test('a saved search is listed and deleted', async () => {
  await launch(WORKER, '/me');
  await unwrap(api.POST('/saved-searches', { body: { prefecture: '27', minHourlyYen: 1400 } }));
  await tap('Searches and favourites');
  await tap('Remove Osaka · ¥1,400+');

  expect(await screen.findByText(/^Choose your filters/)).toBeOnTheScreen();
});
