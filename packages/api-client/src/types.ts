import type { components } from './schema.ts';

type Schemas = components['schemas'];

export type Agency = Schemas['Agency'];
export type Application = Schemas['Application'];
export type Attendance = Schemas['Attendance'];
export type Attention = Schemas['Attention'];
export type AuditEntry = Schemas['AuditEntry'];
export type HeldTime = Schemas['HeldTime'];
export type Inbox = Schemas['Inbox'];
export type Mail = Schemas['Mail'];
export type Me = Schemas['Me'];
export type Notification = Schemas['Notification'];
export type PointEntry = Schemas['PointEntry'];
export type Points = Schemas['Points'];
export type Posting = Schemas['Posting'];
export type Problem = Schemas['Problem'];
export type Staff = Schemas['Staff'];
export type StaffApplication = Schemas['StaffApplication'];
export type StaffPosting = Schemas['StaffPosting'];
export type TermChange = Schemas['TermChange'];
export type Venue = Schemas['Venue'];
export type Worker = Schemas['Worker'];

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
