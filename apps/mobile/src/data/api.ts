import { createApiClient } from '@single-shift/api-client';
import { serverAddress } from '../device/server-address';
import { currentLanguage } from '../i18n/language';
import { noteServerTime } from './clock';
import { setSessionToken, useSession } from './session';

export function requestHeaders(): Record<string, string> {
  const { token } = useSession.getState();
  return {
    'accept-language': currentLanguage(),
    ...(token && { authorization: `Bearer ${token}` }),
  };
}

export const api = createApiClient(serverAddress, requestHeaders);

api.use({
  onResponse({ request, response }) {
    noteServerTime(response.headers.get('date'));
    // A late answer to an earlier session must not end this one.
    const sent = request.headers.get('authorization');
    if (response.status === 401 && sent && sent === requestHeaders().authorization)
      setSessionToken(null);
  },
});
