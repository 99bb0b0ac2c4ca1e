import { useVenueRating } from '../../data/feedback';
import { useLanguage } from '../../i18n/language';
import { UsersIcon } from '../../ui/icons';
import { IconLine } from '../../ui/rows';
import { Text } from '../../ui/text';

const rated = ({ answers, asPosted }: { answers: number; asPosted: number }) => ({
  ja: `この会場で働いた${answers}件中${asPosted}件が「求人のとおり」`,
  en: `${asPosted} of ${answers} shifts here were as posted, say those who worked them`,
});

export function VenueRatingLine({ venueId }: { venueId: string }) {
  const { t } = useLanguage();
  const rating = useVenueRating(venueId).data?.rating;
  if (!rating) return null;
  return (
    <IconLine icon={UsersIcon}>
      <Text size="small">{t(rated(rating))}</Text>
    </IconLine>
  );
}
