import { Anchor, type AnchorProps, Button, type ButtonProps } from '@mantine/core';
import { createLink } from '@tanstack/react-router';

export const TextLink = createLink((props: AnchorProps) => <Anchor inherit fw={700} {...props} />);

export const ButtonLink = createLink((props: ButtonProps) => <Button component="a" {...props} />);
