import { nanoid } from 'nanoid/non-secure';

/** A key need only be unique. Hermes and plain-HTTP pages have no secure source of randomness. */
export const newIdempotencyKey = (): string => nanoid();
