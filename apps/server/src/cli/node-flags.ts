/** Left alone, V8 sizes its heap by the machine's memory, and a busy server takes half as much again. */
export const NODE_FLAGS = ['--max-semi-space-size=16', '--heap-growing-percent=50'];
