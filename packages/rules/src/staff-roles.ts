export const STAFF_ROLES = ['coordinator', 'payroll', 'admin'] as const;
export type StaffRole = (typeof STAFF_ROLES)[number];

/** An admin may do all that the other roles may. */
export const mayActAs = (role: StaffRole, needed: StaffRole): boolean =>
  role === needed || role === 'admin';
