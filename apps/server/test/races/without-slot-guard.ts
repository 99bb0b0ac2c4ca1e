import { registerHooks } from 'node:module';

// Loaded into the control's servers. It cuts the guard out of the real source as Node reads it.

const GUARD = ".whereRef('filled', '<', 'slots')";

registerHooks({
  load(url, context, next) {
    const loaded = next(url, context);
    if (!url.endsWith('/postings/slots.ts')) return loaded;
    const source = Buffer.from(loaded.source).toString();
    if (!source.includes(GUARD)) throw new Error('The slot guard has moved');
    return { ...loaded, source: source.replace(GUARD, '') };
  },
});
