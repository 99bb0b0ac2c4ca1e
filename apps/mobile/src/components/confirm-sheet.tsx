import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Sheet } from '../ui/sheet';
import { WriteButton } from './write-button';

interface Props {
  title: string;
  /** The button's words. */
  action: string;
  write: UseMutationResult<unknown, Error, void>;
  danger?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** Asks before a write, and closes once it has gone through. */
export const ConfirmSheet = ({ title, action, write, danger, onClose, children }: Props) => (
  <Sheet
    title={title}
    onClose={onClose}
    footer={
      <WriteButton
        label={action}
        kind={danger ? 'danger' : 'primary'}
        write={write}
        onPress={() => write.mutate(undefined, { onSuccess: onClose })}
      />
    }
  >
    {children}
  </Sheet>
);
