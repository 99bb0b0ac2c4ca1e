import type { Fault } from '@single-shift/rules';

const RETRY_AFTER_SECONDS = 2;

/** A disk or a quota, ours or PostgreSQL's. */
const NO_SPACE = /^(ENOSPC|EDQUOT|53100)$/;

const NO_NETWORK =
  /^E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN)$/;

/** PostgreSQL is stopping, starting, out of connections, or read-only in a failover. */
const DATABASE_AWAY = /^(57P0[123]|0800\d|53300|25006)$/;

/** The driver gives these two no code. */
const CONNECTION_LOST = /^(Connection terminated|Client has encountered a connection error)/;

/** Tells an outage, which a caller can wait out, from a bug. */
export function faultBehind({ code = '', syscall, message }: NodeJS.ErrnoException): Fault {
  if (NO_SPACE.test(code)) return { code: 'storage_full' };
  const isOutOfReach =
    syscall === 'connect' ||
    NO_NETWORK.test(code) ||
    DATABASE_AWAY.test(code) ||
    CONNECTION_LOST.test(message);
  return isOutOfReach
    ? { code: 'unavailable', retryAfterSeconds: RETRY_AFTER_SECONDS }
    : { code: 'server_error' };
}
