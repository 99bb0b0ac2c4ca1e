import { useEffect } from 'react';
import { useAgency } from '../../data/agency';
import { useActiveApplications } from '../../data/applications';
import { useMe, useSavePreferences, useViewer } from '../../data/me';
import { useTrackPosition } from '../../data/position';
import { useFilters, useSearch } from '../../data/postings';
import { useSchedule } from '../../data/schedule';
import { useLanguage } from '../../i18n/language';
import { usePushes } from './use-pushes';
import { useReminders } from './use-reminders';

/** Draws nothing. It keeps loaded, whichever screen is up, what must be there at once or offline. */
export function SignedInUpkeep() {
  useAgency();
  useActiveApplications();
  useSchedule();
  useSearch(useFilters());
  useTrackPosition(useViewer().data?.locationAllowed ?? false);
  usePushes();
  useReminders();

  // Mail is written in the language that the server has on file.
  const { language } = useLanguage();
  const onFile = useMe().data?.language;
  const { mutate: savePreferences } = useSavePreferences();
  useEffect(() => {
    if (onFile && onFile !== language) savePreferences({ language });
  }, [onFile, language, savePreferences]);

  return null;
}
