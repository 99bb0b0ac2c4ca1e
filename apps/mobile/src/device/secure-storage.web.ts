import type { SecureStorage } from './secure-storage';

/** A browser has no keychain. The server's content policy keeps other scripts off the page. */
export const secureStorage: SecureStorage = localStorage;
