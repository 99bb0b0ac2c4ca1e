import type { Bilingual } from '@single-shift/words';
import { useIsOnline } from '../data/connection';
import { problemOf } from '../data/errors';
import { COMMON } from '../i18n/common';
import { useLanguage } from '../i18n/language';
import { Button, type ButtonProps } from '../ui/button';
import { Callout } from '../ui/callout';
import { WifiOffIcon } from '../ui/icons';
import { Column } from '../ui/layout';

interface Props extends ButtonProps {
  /** The write that it starts, whose progress and failure it shows. */
  write?: { isPending: boolean; error: unknown };
  unreachable?: Bilingual;
}

export function WriteError({
  error,
  unreachable = COMMON.unreachable,
}: {
  error: unknown;
  unreachable?: Bilingual;
}) {
  const { t } = useLanguage();
  return error ? <Callout tone="bad" text={problemOf(error)?.detail ?? t(unreachable)} /> : null;
}

/** Says why what writes is disabled, while it is. */
export function ConnectToContinue() {
  const { t } = useLanguage();
  return useIsOnline() ? null : (
    <Callout tone="notice" icon={WifiOffIcon} text={t(COMMON.connect)} />
  );
}

/** Every action that writes: disabled offline, busy under way, and never failing in silence. */
export function WriteButton({ write, unreachable, disabled, ...button }: Props) {
  const isOnline = useIsOnline();
  return (
    <Column gap="sm">
      <WriteError error={write?.error} unreachable={unreachable} />
      <ConnectToContinue />
      <Button {...button} disabled={disabled || !isOnline} busy={write?.isPending} />
    </Column>
  );
}
