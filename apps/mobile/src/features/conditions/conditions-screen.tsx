import type { Conditions } from '@single-shift/rules';
import {
  conditionRows,
  CONDITIONS_TITLE,
  conditionsPage,
  describeVersion,
} from '@single-shift/words';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { QueryView } from '../../components/query-view';
import { Screen } from '../../components/screen';
import { useApplication } from '../../data/applications';
import { printPage } from '../../device/documents';
import { COMMON } from '../../i18n/common';
import { useLanguage } from '../../i18n/language';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { OneOf } from '../../ui/choices';
import { PrinterIcon, ScrollTextIcon } from '../../ui/icons';
import { Column, Divider } from '../../ui/layout';
import { Placeholder } from '../../ui/placeholder';
import { Detail } from '../../ui/rows';
import { Text } from '../../ui/text';

const TEXT = {
  versions: { ja: '版', en: 'Version' },
  none: { ja: 'シフトが確定すると交付されます', en: 'It is issued when the shift is confirmed' },
};

/** Japanese is the text that binds, so it is always there, and English stands beside it on request. */
function Rows({ conditions }: { conditions: Conditions }) {
  const { t, language } = useLanguage();
  return (
    <Card>
      <Text size="small" quiet>
        {t(describeVersion(conditions))}
      </Text>
      {conditionRows(conditions).map(([label, value]) => (
        <Column key={label.en} gap="sm">
          <Divider />
          <Detail
            label={language === 'ja' ? label.ja : `${label.ja} ${label.en}`}
            value={[...new Set([value.ja, t(value)])].join('\n')}
          />
        </Column>
      ))}
    </Card>
  );
}

export function ConditionsScreen() {
  const { t } = useLanguage();
  const query = useApplication(useLocalSearchParams<{ id: string }>().id);
  const [chosen, setChosen] = useState<number>();
  const versions = query.data?.conditions ?? [];
  const shown = versions.find(({ version }) => version === chosen) ?? versions.at(-1);
  const footer = shown && (
    <Button
      icon={PrinterIcon}
      label={t(COMMON.print)}
      onPress={() => printPage(conditionsPage(shown))}
    />
  );
  return (
    <Screen title={t(CONDITIONS_TITLE)} source={query} footer={footer}>
      {versions.length > 1 && (
        <OneOf
          label={t(TEXT.versions)}
          options={versions.map(({ version }) => version)}
          labelOf={String}
          value={shown?.version}
          onChange={setChosen}
        />
      )}
      <QueryView query={query}>
        {() =>
          shown ? (
            <Rows conditions={shown} />
          ) : (
            <Placeholder icon={ScrollTextIcon} title={t(TEXT.none)} />
          )
        }
      </QueryView>
    </Screen>
  );
}
