import { Button, type ButtonProps } from '@mantine/core';
import { notifications } from '@mantine/notifications';
import { useMutation } from '@tanstack/react-query';
import { useErrorText } from './query-view.tsx';

export const announce = (message: string) =>
  notifications.show({ message, withCloseButton: false });

/** A write with no form of its own, whose failure stays on screen until it is dismissed. */
export function useAction<Input = void>(run: (input: Input) => Promise<unknown>, done?: string) {
  const errorText = useErrorText();
  return useMutation({
    mutationFn: run,
    onSuccess: () => {
      if (done) announce(done);
    },
    onError: (error) =>
      void notifications.show({ message: errorText(error), color: 'red', autoClose: false }),
  });
}

export function ActionButton({
  run,
  done,
  ...button
}: ButtonProps & { run: () => Promise<unknown>; done?: string }) {
  const action = useAction(run, done);
  return (
    <Button size="xs" {...button} loading={action.isPending} onClick={() => action.mutate()} />
  );
}
