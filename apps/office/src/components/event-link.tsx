import { TextLink } from '../ui/links.tsx';

/** Continues a dotted line with the posting's event, if it is part of one. */
export const EventLink = ({
  posting: { id, eventName },
}: {
  posting: { id: string; eventName?: string };
}) =>
  eventName && (
    <>
      {' · '}
      <TextLink to="/postings/$id/event" params={{ id }} underline="always">
        {eventName}
      </TextLink>
    </>
  );
