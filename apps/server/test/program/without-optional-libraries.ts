import { registerHooks } from 'node:module';

// Loaded into a server process, it fails one that loads a library for a service that is off.
registerHooks({
  resolve(specifier, context, next) {
    const isOff =
      ['nodemailer', 'expo-server-sdk'].includes(specifier) ||
      (specifier === 'prom-client' && !process.env.METRICS_PORT);
    if (isOff) throw new Error(`${specifier} was loaded`);
    return next(specifier, context);
  },
});
