import { registerHooks } from 'node:module';

/** Changes a file of the real source as Node reads it. Call it from a module that is preloaded. */
export function rewriteSource({ file, right, wrong }): void {
  registerHooks({
    load(url, context, next) {
      const loaded = next(url, context);
      if (!url.endsWith(file)) return loaded;
      const source = Buffer.from(loaded.source).toString();
      if (!source.includes(right)) throw new Error(`${file} no longer has ${right}`);
      return { ...loaded, source: source.replace(right, wrong) };
    },
  });
}
