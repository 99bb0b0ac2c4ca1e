import type { FastifyRequest } from 'fastify';

const GUARDS = { httpOnly: true, sameSite: 'strict' } as const;

/** With this prefix, a browser takes the cookie only from this very host, over TLS. */
export const STAFF_COOKIE = '__Host-single_shift_staff';

export const staffCookie = ({ protocol }: FastifyRequest) =>
  protocol === 'https'
    ? { name: STAFF_COOKIE, options: { ...GUARDS, path: '/', secure: true } }
    : { name: 'single_shift_staff', options: { ...GUARDS, path: '/staff' } };
