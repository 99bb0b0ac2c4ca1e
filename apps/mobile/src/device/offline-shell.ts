/** A phone app carries its own code, so only the web twin has anything to keep. */
export function keepShellOffline(): void {}
