import type { components } from './schema.ts';

type Schemas = components['schemas'];

export type Agency = Schemas['Agency'];
export type Application = Schemas['Application'];
export type Attention = Schemas['Attention'];
export type AuditEntry = Schemas['AuditEntry'];
export type BankAccount = Schemas['BankAccount'];
export type BankListing = Schemas['BankListing'];
export type BreachRecord = Schemas['BreachRecord'];
export type ConditionsNotice = Schemas['ConditionsNotice'];
export type DayNotice = Schemas['DayNotice'];
export type DeletionPreview = Schemas['DeletionPreview'];
export type Earning = Schemas['Earning'];
export type EarningsSummary = Schemas['EarningsSummary'];
export type Exchange = Schemas['Exchange'];
export type HeldTime = Schemas['HeldTime'];
export type Holder = Schemas['Holder'];
export type Identity = Schemas['Identity'];
export type IdSubmission = Schemas['IdSubmission'];
export type Inbox = Schemas['Inbox'];
export type Mail = Schemas['Mail'];
export type Me = Schemas['Me'];
export type Notification = Schemas['Notification'];
export type OwnData = Schemas['OwnData'];
export type OwnQuiz = Schemas['OwnQuiz'];
export type OwnTrainingSession = Schemas['OwnTrainingSession'];
export type OwnVideo = Schemas['OwnVideo'];
export type Payout = Schemas['Payout'];
export type Payslip = Schemas['Payslip'];
export type PointEntry = Schemas['PointEntry'];
export type Points = Schemas['Points'];
export type PointsToday = Schemas['PointsToday'];
export type Posting = Schemas['Posting'];
export type Problem = Schemas['Problem'];
export type Promotion = Schemas['Promotion'];
export type Quiz = Schemas['Quiz'];
export type Rates = Schemas['Rates'];
export type RosterLine = Schemas['RosterLine'];
export type SchoolHoliday = Schemas['SchoolHoliday'];
export type Staff = Schemas['Staff'];
export type StaffApplication = Schemas['StaffApplication'];
export type StaffExchange = Schemas['StaffExchange'];
export type StaffPosting = Schemas['StaffPosting'];
export type TaxWarning = Schemas['TaxWarning'];
export type TermChange = Schemas['TermChange'];
export type Trainee = Schemas['Trainee'];
export type TrainingSession = Schemas['TrainingSession'];
export type Venue = Schemas['Venue'];
export type Video = Schemas['Video'];
export type Worker = Schemas['Worker'];
export type WorkerSchedule = Schemas['WorkerSchedule'];

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
