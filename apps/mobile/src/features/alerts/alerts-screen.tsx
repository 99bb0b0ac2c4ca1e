import type { SavedSearch } from '@single-shift/api-client';
import { router } from 'expo-router';
import { QueryView } from '../../components/query-view';
import { Screen } from '../../components/screen';
import { ConnectToContinue, WriteError } from '../../components/write-button';
import { useIsOnline } from '../../data/connection';
import { useLocalState } from '../../data/local-state';
import { useMe } from '../../data/me';
import { useDeleteSavedSearch, useSavedSearches } from '../../data/saved-searches';
import { COMMON } from '../../i18n/common';
import { useLanguage } from '../../i18n/language';
import { describeSearch, HOW_ALERTS_COME } from '../../i18n/search';
import { Button, IconButton } from '../../ui/button';
import { Callout } from '../../ui/callout';
import { Card } from '../../ui/card';
import { HeartIcon, SearchIcon, TrashIcon } from '../../ui/icons';
import { Column, Divider, Row } from '../../ui/layout';
import { IconLine, LinkRow } from '../../ui/rows';
import { Heading, Text } from '../../ui/text';

const SILENCED = {
  ja: '「シフトと給与」の通知がオフのため、「お知らせ」にだけ届きます。',
  en: 'Shift updates are switched off, so alerts reach only your inbox.',
};

const KINDS = [
  {
    isVenue: false,
    icon: SearchIcon,
    title: { ja: '保存した条件', en: 'Saved searches' },
    howToAdd: {
      ja: '「さがす」で条件を選び、「この条件の新着を通知」をタップしてください。',
      en: 'Choose your filters in Search, then tap “Alert me to new matches”.',
    },
  },
  {
    isVenue: true,
    icon: HeartIcon,
    title: { ja: 'お気に入りの会場', en: 'Favourite venues' },
    howToAdd: {
      ja: 'シフトの画面でハートをタップしてください。',
      en: 'Tap the heart on a shift to follow its venue.',
    },
  },
];

/** Enough to find a venue by, and within what Search takes. */
const NAME_CHARACTERS = 24;

function showInSearch({ filters: { venueId, ...saved }, venueName }: SavedSearch): void {
  const words = venueName ? Array.from(venueName).slice(0, NAME_CHARACTERS).join('') : saved.words;
  const filters = { prefecture: null, ...saved, words };
  useLocalState.setState({ filters });
  router.navigate('/search');
}

function SavedRow({ search }: { search: SavedSearch }) {
  const { t, language } = useLanguage();
  const [remove, isOnline] = [useDeleteSavedSearch(), useIsOnline()];
  const label = search.venueName ?? describeSearch(search.filters, language);
  return (
    <>
      <Divider />
      <Row>
        <Column fill>
          <LinkRow label={label} onPress={() => showInSearch(search)} />
        </Column>
        <IconButton
          icon={TrashIcon}
          label={t(COMMON.remove(label))}
          disabled={!isOnline || remove.isPending}
          onPress={() => remove.mutate(search.id)}
        />
      </Row>
      <WriteError error={remove.error} />
    </>
  );
}

export function AlertsScreen() {
  const { t } = useLanguage();
  const [saved, me] = [useSavedSearches(), useMe().data];
  return (
    <Screen title={t(COMMON.alerts)} source={saved}>
      <Text quiet>{t(HOW_ALERTS_COME)}</Text>
      {saved.data && <ConnectToContinue />}
      {me?.pushShift === false && (
        <Callout tone="notice" text={t(SILENCED)}>
          <Button kind="link" label={t(COMMON.settings)} onPress={() => router.push('/settings')} />
        </Callout>
      )}
      <QueryView query={saved}>
        {(searches) =>
          KINDS.map(({ isVenue, icon, title, howToAdd }) => {
            const ofKind = searches.filter((search) => isVenue === (search.venueName !== null));
            return (
              <Card key={title.en}>
                <IconLine icon={icon}>
                  <Heading>{t(title)}</Heading>
                </IconLine>
                {ofKind.length === 0 && <Text quiet>{t(howToAdd)}</Text>}
                {ofKind.map((search) => (
                  <SavedRow key={search.id} search={search} />
                ))}
              </Card>
            );
          })
        }
      </QueryView>
    </Screen>
  );
}
