import { cursorPaging, unwrap } from '@single-shift/api-client';
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { Platform } from 'react-native';
import { askForNotifications, notificationPermission, pushToken } from '../device/notifications';
import { currentLanguage, useLanguage } from '../i18n/language';
import { api } from './api';

const POLL_MS = 20_000;

export function useInbox() {
  const { language } = useLanguage();
  return useInfiniteQuery({
    queryKey: ['inbox', language],
    queryFn: ({ pageParam: cursor }) =>
      unwrap(api.GET('/notifications', { params: { query: { cursor } } })),
    ...cursorPaging,
    refetchInterval: POLL_MS,
    refetchOnWindowFocus: 'always',
  });
}

export const useMarkRead = () =>
  useMutation({
    mutationFn: (upToSequence: number) =>
      unwrap(api.POST('/notifications/read', { body: { upToSequence } })),
  });

export const markShown = (ids: string[]) =>
  unwrap(api.POST('/notifications/shown', { body: { ids } }));

/** Asked again on each return to the app, since it is changed in the phone's settings. */
export const useNotificationPermission = () =>
  useQuery({
    queryKey: ['notification-permission'],
    queryFn: notificationPermission,
    networkMode: 'always',
    refetchOnWindowFocus: 'always',
  });

const CHANNEL_NAME = { ja: 'シフトと給与', en: 'Shifts and pay' };

export const useAskForNotifications = () =>
  useMutation({
    mutationFn: () => askForNotifications(CHANNEL_NAME[currentLanguage()]).catch(() => false),
  });

/** Once a sign-in and start. If that fails, it is tried again on reconnecting or coming back. */
export const useDeviceRegistration = (enabled: boolean) =>
  useQuery({
    queryKey: ['device-registration'],
    async queryFn() {
      const token = await pushToken(CHANNEL_NAME[currentLanguage()]);
      const platform = Platform.OS === 'ios' ? 'ios' : 'android';
      return token && unwrap(api.PUT('/me/device-token', { body: { token, platform } }));
    },
    staleTime: (query) => (query.state.status === 'success' ? 'static' : 0),
    enabled,
  });
