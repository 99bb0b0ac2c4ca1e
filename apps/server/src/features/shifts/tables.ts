import type {
  ApplicationStatus,
  DayNoticeKind,
  EndCause,
  MinimumWage,
  Particulars,
  PostingInput,
  Publication,
  TemplateDetails,
  Terms,
  VenueInput,
} from '@single-shift/rules';
import type { Generated, GeneratedAlways } from 'kysely';

declare module '../../platform/db/tables.ts' {
  interface Tables {
    employers: { id: string; name: string; foldedName: string };
    venues: Omit<VenueInput, 'employerName'> & {
      id: string;
      employerId: string;
      foldedName: string;
      version: Generated<number>;
    };
    /** Kept by a trigger on `postings`. */
    searchTexts: { venueId: string; searchText: string; lastStartsAt: Date };
    minimumWages: MinimumWage;
    postings: PostingInput & {
      id: string;
      version: Generated<number>;
      publication: Publication;
      prefecture: string;
      startsAt: Date;
      endsAt: Date;
      searchText: string;
      filled: Generated<number>;
      overtakenByYen: number | null;
      inLine: Generated<number>;
      keptForLine: Generated<number>;
      openedAt: Generated<Date>;
      batchId: string | null;
      firstIdentity: string | null;
    };
    postingTemplates: { id: string; name: string; venueId: string; details: TemplateDetails };
    applications: {
      id: string;
      workerId: string;
      postingId: string;
      status: ApplicationStatus;
      startsAt: Date;
      endsAt: Date;
      expiresAt: Date;
      endCause: EndCause | null;
      endReason: string | null;
      endedByStaffId: string | null;
      acceptedVersion: Generated<number>;
      awaitsAcceptance: Generated<boolean>;
      unseenSequence: number | null;
      reconfirmation: 'asked' | 'coming' | null;
      excused: Generated<boolean>;
      createdAt: Date;
      updatedAt: Date;
    };
    waitlistEntries: {
      sequence: GeneratedAlways<number>;
      postingId: string;
      workerId: string;
      offerExpiresAt: Date | null;
    };
    regulars: { workerId: string; venueId: string };
    messages: {
      id: string;
      applicationId: string;
      kind: 'text' | 'announcement' | DayNoticeKind;
      fromWorker: boolean;
      body: string;
      minutes: number | null;
      read: boolean;
      createdAt: Date;
    };
    dayNotices: {
      id: string;
      applicationId: string;
      kind: DayNoticeKind;
      minutes: number | null;
      message: string | null;
      seen: boolean;
      createdAt: Date;
    };
    bookingTerms: {
      applicationId: string;
      version: number;
      terms: Terms;
      particulars: Particulars;
      issuedAt: Date;
    };
  }
}
