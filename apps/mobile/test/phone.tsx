import { configure, fireEvent, render, screen } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
import { ExpoRoot } from 'expo-router';
import { useLocalState } from '../src/data/local-state';
import { queryClient } from '../src/data/query-client';
import { setSessionToken } from '../src/data/session';

process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
configure({ asyncUtilTimeout: 20_000 });

afterAll(() => queryClient.clear());

async function post(url: string, body: object) {
  const headers = { 'content-type': 'application/json' };
  const response = await fetch(process.env.EXPO_PUBLIC_SERVER_URL + url, {
    method: 'POST',
    headers,
    body: JSON.stringify(body),
  });
  return response.json();
}

/** Starts the whole app, as a fresh install or signed in as one of the demo's workers. */
export async function launch(handle?: string, initialUrl = '/') {
  const session =
    handle &&
    (await post('/auth/signin', { email: `${handle}@example.com`, password: 'demo-password' }));
  setSessionToken(session?.token ?? null);
  useLocalState.setState({ pushAnswer: handle ? 'declined' : null, locationDenied: false });
  // Not `renderRouter`: it fakes the timers, which would swallow an early answer from the server.
  await render(<ExpoRoot context={getMockContext('./src/app')} location={initialUrl} />);
  // The answers come when they come, outside any `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
}

export const tap = async (name: string | RegExp, role = 'button') =>
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1)!);

export const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
