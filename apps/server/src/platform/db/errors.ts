const fieldOf = (error: unknown, name: string): unknown =>
  error instanceof Error ? Reflect.get(error, name) : undefined;

export const breaks = (error: unknown, constraint: string): boolean =>
  fieldOf(error, 'constraint') === constraint;

export const isDeadlock = (error: unknown): boolean => fieldOf(error, 'code') === '40P01';
