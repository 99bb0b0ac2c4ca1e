const controller = new AbortController();

// Not `once`: npm passes on the signal that the terminal has already sent, and the repeat must
// not cut the clean-up short.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
  process.on(signal, () => controller.abort());
}

// A reader that goes away, as `head` does, must not leave programs running either.
process.stderr.on('error', () => controller.abort());

/** Aborts when the user asks to stop. Running programs are then ended, and no new one starts. */
export const interruption = controller.signal;
