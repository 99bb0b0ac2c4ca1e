import { SplashScreen, Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { NoDataYet } from '../../components/query-view';
import { DataProvider } from '../../data/data-provider';
import { useLocalState } from '../../data/local-state';
import { useViewer } from '../../data/me';
import { useSession } from '../../data/session';
import { useIsReady } from '../../data/use-ready';
import { keepShellOffline } from '../../device/offline-shell';
import { Column } from '../../ui/layout';
import { ThemeContext, THEMES, useTheme } from '../../ui/theme';
import { SharedPostingOpener, useKeepSharedPosting } from './shared-posting';
import { SignedInUpkeep } from './signed-in-upkeep';

void SplashScreen.preventAutoHideAsync();
keepShellOffline();

/** The screens that are open at each stage of the first run. */
const STAGES = {
  signedOut: ['welcome', 'sign-in', 'sign-up', 'reset-password'],
  askingForPush: ['push-prompt'],
  needingProfile: ['profile-setup'],
  signedIn: [
    '(tabs)',
    'postings/[id]',
    'day/[id]',
    'notifications',
    'training',
    'earnings/index',
    'earnings/[id]',
    'identity',
    'bank-account',
    'profile',
    'settings',
    'password',
    'delete-account',
    'quiz',
    'videos/[id]',
    'gift-codes',
    'calendar',
    'statements',
    'messages/[id]',
    'hours',
    'free-time',
    'alerts',
    'matches',
    'conditions/[id]',
  ],
};

const ENTRANCES = {
  signedOut: '/welcome',
  askingForPush: '/push-prompt',
  needingProfile: '/profile-setup',
  signedIn: '/',
} as const;

function useStage(): keyof typeof STAGES | undefined {
  const isReady = useIsReady();
  const hasToken = useSession((session) => session.token !== null);
  const wasAskedForPush = useLocalState((state) => state.pushAnswer !== null);
  const viewer = useViewer().data;
  if (!isReady) return undefined;
  if (!hasToken) return 'signedOut';
  if (!wasAskedForPush) return 'askingForPush';
  return viewer && (viewer.hasProfile ? 'signedIn' : 'needingProfile');
}

function Navigator() {
  const { colors } = useTheme();
  const [stage, viewer, isReady] = [useStage(), useViewer(), useIsReady()];
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
  useKeepSharedPosting(stage && stage === 'signedIn');

  if (!stage) {
    return (
      <Column fill style={{ justifyContent: 'center', backgroundColor: colors.ground }}>
        <NoDataYet query={viewer} />
      </Column>
    );
  }
  return (
    <>
      {stage === 'signedIn' && <SignedInUpkeep />}
      <Stack
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.ground } }}
      >
        {Object.entries(STAGES).map(([name, screens]) => (
          <Stack.Protected key={name} guard={name === stage} redirectTo={ENTRANCES[stage]}>
            {screens.map((screen) => (
              <Stack.Screen key={screen} name={screen} />
            ))}
          </Stack.Protected>
        ))}
      </Stack>
      {stage === 'signedIn' && <SharedPostingOpener />}
    </>
  );
}

export function Root() {
  const theme = useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
  return (
    <ThemeContext value={theme}>
      <DataProvider>
        <StatusBar />
        <Navigator />
      </DataProvider>
    </ThemeContext>
  );
}
