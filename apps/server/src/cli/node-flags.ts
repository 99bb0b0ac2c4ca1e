/** Left alone, V8 sizes its heap by the machine's memory, and a busy server takes 100 MB more. */
export const NODE_FLAGS = ['--max-semi-space-size=32', '--heap-growing-percent=50'];
