import { type Me, type paths, unwrap } from '@single-shift/api-client';
import { dayOf, hasHourLimits } from '@single-shift/rules';
import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import { api } from './api';
import { queryClient } from './query-client';
import { useSession } from './session';

type Preferences = paths['/me/preferences']['patch']['requestBody']['content']['application/json'];
type ProfileInput = paths['/me/profile']['put']['requestBody']['content']['application/json'];

const meQuery = queryOptions({ queryKey: ['me'], queryFn: () => unwrap(api.GET('/me')) });

/** The little of the worker that screens need offline, and so the only part that is saved. */
const toViewer = (me: Me) => ({
  hasProfile: me.hasProfile,
  givenName: me.hasProfile ? me.givenName : '',
  prefecture: me.prefecture,
  locationAllowed: me.locationAllowed,
  hasLimits: me.hasProfile && hasHourLimits(me, dayOf(new Date())),
});

export const useMe = () => useQuery(meQuery);

export function useViewer() {
  const isSignedIn = useSession((session) => session.token !== null);
  return useQuery({
    queryKey: ['viewer'],
    queryFn: async () =>
      toViewer(await queryClient.query({ ...meQuery, staleTime: 0, retry: false })),
    enabled: isSignedIn,
  });
}

function onSuccess(me: Me): void {
  queryClient.setQueryData(meQuery.queryKey, me);
  queryClient.setQueryData(['viewer'], toViewer(me));
}

export const useSaveProfile = () =>
  useMutation({
    mutationFn: (body: ProfileInput) => unwrap(api.PUT('/me/profile', { body })),
    onSuccess,
  });

export const useSavePreferences = () =>
  useMutation({
    mutationFn: (body: Preferences) => unwrap(api.PATCH('/me/preferences', { body })),
    onSuccess,
  });
