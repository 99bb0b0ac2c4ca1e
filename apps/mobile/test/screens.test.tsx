import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { Directory } from 'expo-file-system';
import * as Notifications from 'expo-notifications';
import { router } from 'expo-router';
import * as SecureStore from 'expo-secure-store';
import { Linking, Platform } from 'react-native';
import { launchCamera } from 'react-native-image-picker';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { api } from '../src/data/api';
import { DataProvider } from '../src/data/data-provider';
import { useLocalState } from '../src/data/local-state';
import { queryClient } from '../src/data/query-client';
import { setSessionToken } from '../src/data/session';
import { ClockSheet } from '../src/features/shift-day/clock-sheet';
import { chooseLanguage } from '../src/i18n/language';
import { launch, tap, type } from './phone';

const expectText = async (words: string | RegExp) =>
  expect((await screen.findAllByText(words))[0]).toBeOnTheScreen();

const setConnected = (isConnected: boolean) =>
  act(() => jest.mocked(NetInfo.addEventListener).mock.lastCall![0]({ isConnected }));

test('a first run goes from Welcome to an application', async () => {
  await launch();
  await tap('Get started');
  await type('Email', `${Platform.OS}@example.com`);
  await type('Password', 'long enough');
  await tap('Agree and sign up');
  await tap('Allow notifications');

  await type('Family name', '佐藤');
  await type('Given name', '花子');
  await type('Name in kana', 'さとう はなこ');
  await type('Birth date', '19950520');
  await type('Phone number', '090-0000-1234');
  await tap('Not a student', 'radio');
  await tap('Citizen or permanent resident', 'radio');
  await tap('Save');
  await expectText('No upcoming shift');
  expect(SecureStore.getItem('session')).toMatch(/"token":"[\w-]{43}"/);
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);

  await tap('Use my location');
  await tap('Choose a prefecture');
  await tap('Tokyo', 'radio');
  await tap(/Featured/, 'link');
  await tap('Apply for this shift');
  await tap('Apply');
  await tap('Go to My shifts');
  await expectText(/An answer comes by/);
});

test('Search filters, and offers the map only where one can be drawn', async () => {
  await launch('haruto', '/search');
  await screen.findAllByRole('link');
  expect(screen.queryAllByRole('button', { name: 'Map' })).toHaveLength(
    Platform.OS === 'ios' ? 1 : 0,
  );

  await tap('Filters');
  await tap('¥2,000+', 'radio');
  await tap('Show shifts');

  await expectText('No shifts match');
});

test('Search takes words from the keyboard’s own key', async () => {
  await launch('hanako', '/search');
  await tap('Search by words');
  await type('Words', 'ありえない会場');
  await fireEvent(screen.getByLabelText('Words'), 'submitEditing');

  await expectText('No shifts match');
});

// Android has no map without a Google key.
if (Platform.OS === 'ios') {
  test('the map groups venues that are seen from afar, and searches where it rests', async () => {
    await launch('hanako', '/search');
    await screen.findAllByRole('link');
    await tap('Map');
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    const openSea = { latitude: 30, longitude: 142, latitudeDelta: 4, longitudeDelta: 6 };

    await fireEvent(screen.getByTestId('map'), 'regionChangeComplete', openSea);
    await expectText(/\d+ venues/);
    await tap('Search this area');

    await expectText('No shifts match');
    expect(useLocalState.getState().filters.bounds).toEqual({
      south: 28,
      west: 139,
      north: 32,
      east: 145,
    });
  });
}

test('Apply is disabled with its reason: an overlap, and no connection', async () => {
  await launch('hanako');
  // Home suggests nothing that cannot be applied for.
  await screen.findAllByRole('link');
  const { data } = await api.GET('/postings', {
    params: { query: { words: '午後の披露宴のサービス' } },
  });
  await act(() => router.push(`/postings/${data.items[0].id}`));
  await expectText(/This overlaps a shift on/);
  expect(screen.getByRole('button', { name: 'Apply for this shift' })).toBeDisabled();

  await setConnected(false);
  await expectText('Connect to continue');
  await setConnected(true);
});

test("the day card opens the platform's own directions and phone", async () => {
  await launch('hanako');
  await tap(/Next shift/, 'link');

  await tap('Directions');
  await tap(/Call the agency/);

  expect(jest.mocked(Linking.openURL).mock.calls.flat()).toEqual([
    expect.stringContaining(Platform.OS === 'ios' ? 'maps.apple.com' : 'google.com/maps'),
    'tel:0300000000',
  ]);
  expect(screen.queryByRole('button', { name: 'Cancel shift' })).toBeNull();
});

test('what the server queued is shown as a local notification, and is in the inbox', async () => {
  await launch(Platform.OS === 'ios' ? 'ken' : 'kazuko');

  await waitFor(() =>
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith(
      expect.objectContaining({
        content: {
          title: 'Your shift is confirmed',
          body: expect.stringContaining('創立記念パーティー'),
          data: expect.objectContaining({ type: 'application_status' }),
        },
      }),
    ),
  );
  await tap(/Notifications/);
  await expectText('Your shift is confirmed');
});

test('Earnings shows the amounts before a payout is confirmed', async () => {
  await launch('yui', '/earnings');
  await tap('Get paid today');
  await expectText('Take-home');
  await expectText('Request ¥8,400');
});

test('unverified, “Get paid today” leads to the camera, whose denial links to the settings', async () => {
  const askForCamera = jest.mocked(Camera.requestCameraPermissionsAsync);
  askForCamera.mockResolvedValueOnce({ granted: false }).mockResolvedValue({ granted: true });
  jest.mocked(launchCamera).mockResolvedValue({ didCancel: true });
  await launch('hanako', '/earnings');
  await tap('Get paid today');
  await tap('Passport', 'radio');

  await tap('Take photo');
  await tap('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(launchCamera).not.toHaveBeenCalled();

  await tap('Take photo');
  await waitFor(() =>
    expect(launchCamera).toHaveBeenCalledWith(
      expect.objectContaining({ cameraType: 'front', saveToPhotos: false }),
    ),
  );
});

test('Settings switches the language, and Me opens Training', async () => {
  await launch('mai', '/me');
  await tap(/^Settings/);
  await tap('日本語', 'radio');
  await tap('戻る');
  await tap('研修');
  await expectText('ブライダル研修');
  await act(() => chooseLanguage('en'));
});

test('a video whose end is reported twice is credited once', async () => {
  await launch(Platform.OS === 'ios' ? 'osamu' : 'naomi', '/points');
  await tap(/トレイの持ち方/);
  await tap('Play');
  await screen.findByRole('button', { name: 'Pause' });
  // The server goes by its own clock, so the video's 12 seconds must really pass.
  await new Promise((resolve) => setTimeout(resolve, 12_000));

  await fireEvent(screen.getByTestId('video'), 'end');
  await fireEvent(screen.getByTestId('video'), 'end');

  await expectText('You earned 10 points.');
  await tap('Done');
  await expectText('10 / 50 pt');
});

test('the notification whose tap started the app opens what it is about', async () => {
  const data = { type: 'exchange_status', status: 'fulfilled' };
  jest
    .mocked(Notifications.getLastNotificationResponse)
    .mockReturnValueOnce({ notification: { request: { content: { data } } } });
  await launch('haruto');
  await expectText('No gift cards yet');
});

test("Settings leads to the system's permission, and saves the data where the worker says", async () => {
  const write = jest.fn();
  jest.mocked(Directory.pickDirectoryAsync).mockResolvedValue({ createFile: () => ({ write }) });
  jest.mocked(Linking.openSettings).mockClear();
  await launch('haruto', '/settings');

  await tap("The phone's notification settings");
  await tap('Download my data');

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  await waitFor(() =>
    expect(write).toHaveBeenCalledWith(expect.stringContaining('haruto@example.com')),
  );
});

test('the camera clocks in once however long the code stays in view', async () => {
  const post = jest.spyOn(api, 'POST');
  await render(
    <DataProvider>
      <SafeAreaProvider
        initialMetrics={{
          frame: { x: 0, y: 0, width: 390, height: 844 },
          insets: { top: 0, left: 0, right: 0, bottom: 0 },
        }}
      >
        <ClockSheet
          applicationId={'00000000-0000-7000-8000-000000000000'}
          direction="in"
          onClose={() => {}}
        />
      </SafeAreaProvider>
    </DataProvider>,
  );

  for (const data of ['123456', '123456'])
    await fireEvent(await screen.findByTestId('camera'), 'barcodeScanned', { data });

  await expectText('This was not found.');
  expect(post.mock.calls.filter(([url]) => url.endsWith('/clock'))).toMatchObject([
    ['/applications/{id}/clock', { body: { direction: 'in', code: '123456' } }],
  ]);
});

test("a shift's reminder goes when it is cancelled, and all go at sign-out", async () => {
  const scheduled = async () => (await Notifications.getAllScheduledNotificationsAsync()).length;
  await launch('hanako', '/shifts?section=confirmed');
  await screen.findAllByRole('button', { name: 'Cancel shift' });
  await waitFor(async () => expect(await scheduled()).toBeGreaterThan(0));
  const before = await scheduled();

  await tap('Cancel shift');
  await tap('Yes, cancel');
  await waitFor(async () => expect(await scheduled()).toBe(before - 1));

  await act(() => setSessionToken(null));
  await waitFor(async () => expect(await scheduled()).toBe(0));
});
