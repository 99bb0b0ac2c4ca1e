import { Button, Menu } from '@mantine/core';
import type { Conditions } from '@single-shift/rules';
import { conditionsPage, describeVersion } from '@single-shift/words';
import { printInBrowser } from '@single-shift/words/print';
import { PrinterIcon } from 'lucide-react';
import { useLanguage } from '../i18n/language.ts';
import { SMALL } from '../ui/form-dialog.tsx';

const NOTICE = { ja: '通知書', en: 'Notice' };

/** Prints a version of a booking's working-conditions notice, or saves it as PDF. */
export function ConditionsMenu({ versions }: { versions: Conditions[] }) {
  const { t } = useLanguage();
  if (versions.length === 0) return null;
  return (
    <Menu position="bottom-end">
      <Menu.Target>
        <Button {...SMALL}>{t(NOTICE)}</Button>
      </Menu.Target>
      <Menu.Dropdown>
        {versions.toReversed().map((conditions) => (
          <Menu.Item
            key={conditions.version}
            leftSection={<PrinterIcon size={16} />}
            onClick={() => printInBrowser(conditionsPage(conditions))}
          >
            {t(describeVersion(conditions))}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}
