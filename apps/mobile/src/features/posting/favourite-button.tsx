import type { Posting } from '@single-shift/api-client';
import { WriteError } from '../../components/write-button';
import { useIsOnline } from '../../data/connection';
import { useDeleteSavedSearch, useSavedAs, useSaveSearch } from '../../data/saved-searches';
import { useLanguage } from '../../i18n/language';
import { HeartIcon } from '../../ui/icons';
import { Sheet } from '../../ui/sheet';
import { Tappable } from '../../ui/tappable';
import { useTheme } from '../../ui/theme';

const FAVOURITE = { ja: 'お気に入りの会場', en: 'Favourite venue' };

export function FavouriteButton({ posting: { venueId } }: { posting: Posting }) {
  const { t } = useLanguage();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const saved = useSavedAs({ venueId });
  const [save, remove] = [useSaveSearch({ venueId }), useDeleteSavedSearch()];
  const failed = [save, remove].find((write) => write.isError);
  const isOn = save.isPending || (saved !== undefined && !remove.isPending);
  const ink = isOnline ? (isOn ? colors.primary : colors.text) : colors.outline;
  return (
    <>
      <Tappable
        role="checkbox"
        aria-label={t(FAVOURITE)}
        aria-checked={isOn}
        disabled={!isOnline || save.isPending || remove.isPending}
        onPress={() => (saved ? remove.mutate(saved.id) : save.mutate())}
        style={{ alignItems: 'center', justifyContent: 'center' }}
      >
        <HeartIcon color={ink} fill={isOn ? ink : 'none'} size={24} />
      </Tappable>
      {failed && (
        <Sheet title={t(FAVOURITE)} onClose={failed.reset}>
          <WriteError error={failed.error} />
        </Sheet>
      )}
    </>
  );
}
