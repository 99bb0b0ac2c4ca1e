import { focusManager } from '@tanstack/react-query';
import { screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { api } from '../src/data/api';
import { queryClient } from '../src/data/query-client';
import { launch } from './phone';

const storedToken = async () => (await api.GET('/me')).data.pushToken;

test('the phone registers its token, at the next return if Expo was away', async () => {
  const token = `ExponentPushToken[${Platform.OS}]`;
  const askExpo = jest.mocked(Notifications.getExpoPushTokenAsync);
  Constants.expoConfig.extra = { eas: { projectId: 'our-project' } };
  askExpo.mockRejectedValue(new Error('Expo is away'));
  await launch('haruto');
  await waitFor(() =>
    expect(queryClient.getQueryState(['device-registration']).status).toBe('error'),
  );

  askExpo.mockResolvedValue({ data: token });
  focusManager.setFocused(false);
  focusManager.setFocused(true);

  await waitFor(async () => expect(await storedToken()).toBe(token));
  expect(askExpo).toHaveBeenLastCalledWith({ projectId: 'our-project' });
  expect(jest.mocked(Notifications.setNotificationChannelAsync).mock.lastCall?.[0]).toBe(
    Platform.OS === 'android' ? 'shifts' : undefined,
  );

  askExpo.mockClear();
  await queryClient.invalidateQueries();
  expect(askExpo).not.toHaveBeenCalled();
});

test('a push fetches the inbox, and a local notification does not', async () => {
  await launch('haruto');
  await screen.findAllByRole('link');
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  const get = jest.spyOn(api, 'GET');
  const [receive] = jest.mocked(Notifications.addNotificationReceivedListener).mock.lastCall;

  receive({ request: { trigger: null } });
  expect(get).not.toHaveBeenCalled();
  receive({ request: { trigger: { type: 'push' } } });
  expect(get).toHaveBeenCalledWith('/notifications', expect.anything());
});

test('an open app shows a notification once, however it comes, and every reminder', async () => {
  const [{ handleNotification }] = jest.mocked(Notifications.setNotificationHandler).mock.lastCall;
  const shown = [];
  for (const data of [{ id: 'a' }, { id: 'a' }, { id: 'b' }, {}, {}])
    shown.push((await handleNotification({ request: { content: { data } } })).shouldShowBanner);

  expect(shown).toEqual([true, false, true, true, true]);
});
