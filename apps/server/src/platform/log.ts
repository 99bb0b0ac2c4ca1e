import pino from 'pino';

export type Log = pino.Logger;

/** Writes to standard error, which leaves standard output to a command's result. */
export const createLog = (level: pino.LevelWithSilent): Log =>
  pino(
    {
      level,
      serializers: {
        // Fastify's own would add the address, which may hold a position.
        req: ({ method }: { method: string }) => ({ method }),
        // A database error's other fields quote the row, and with it someone's details.
        err: (error: Error) => ({ type: error.name, message: error.message, stack: error.stack }),
      },
    },
    pino.destination(2),
  );
