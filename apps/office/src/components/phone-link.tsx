import { Anchor } from '@mantine/core';
import { formatPhone } from '@single-shift/words';

export const PhoneLink = ({ phone }: { phone: string }) => (
  <Anchor inherit href={`tel:${phone}`} style={{ whiteSpace: 'nowrap' }}>
    {formatPhone(phone)}
  </Anchor>
);
