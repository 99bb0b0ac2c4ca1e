import { searchWordsForm } from '@single-shift/rules';
import { FormText, useSchemaForm } from '../../components/form';
import { changeFilters } from '../../data/local-state';
import { useLanguage } from '../../i18n/language';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { SHOW } from './filters';

export const BY_WORDS = { ja: 'キーワードでさがす', en: 'Search by words' };

const HINT = { ja: '会場名、駅名、仕事の名前など', en: 'A venue, a station or the name of a job' };

/** It searches only when asked to, so never for Japanese that is still being composed. */
export function WordsSheet({ words = '', onClose }: { words?: string; onClose: () => void }) {
  const { t } = useLanguage();
  const { control, submitWith } = useSchemaForm(searchWordsForm, { words });
  const submit = submitWith(async (typed) => {
    changeFilters({ words: typed.words || undefined });
    onClose();
  });
  return (
    <Sheet
      title={t(BY_WORDS)}
      onClose={onClose}
      footer={<Button label={t(SHOW)} onPress={submit} />}
    >
      <FormText
        control={control}
        name="words"
        hint={t(HINT)}
        autoFocus
        enterKeyHint="search"
        onSubmitEditing={() => submit()}
      />
    </Sheet>
  );
}
