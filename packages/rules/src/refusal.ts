import type { ApplicationStatus } from './application-status.ts';
import type { Ties } from './deletion.ts';
import type { InputError } from './forms/input-error.ts';
import type { HourLimit } from './hour-limits.ts';
import type { PhotoSide } from './identity.ts';
import type { Day, TimeOfDay } from './japan-time.ts';
import type { HeldTimeKind, PayoutHold, PayoutStatus } from './vocabulary.ts';
import type { WorkDocument } from './work-documents.ts';

/** Why this worker cannot work this shift, with the figures behind it. */
export type WorkRefusal =
  | { code: 'overlap'; with: HeldTimeKind; date: Day; startTime: TimeOfDay; endTime: TimeOfDay }
  | { code: 'too_young'; allowedFrom: Day }
  | { code: 'adults_only' }
  | { code: 'minor_night_work' }
  | (HourLimit & { shiftMinutes: number })
  | { code: 'no_day_off' }
  | { code: 'documents_required'; documents: WorkDocument[] }
  | { code: 'card_expires'; expiresOn: Day };

export type ApplyRefusal =
  | WorkRefusal
  | { code: 'already_applied' }
  | { code: 'suspended'; until: Day; reason: string }
  | { code: 'closed' }
  | { code: 'deadline_passed' }
  | { code: 'full' };

/** About identity checks and money. */
export type PayRefusal =
  | { code: 'identity_under_review' }
  | { code: 'identity_verified' }
  | { code: 'identity_not_pending' }
  | { code: 'identity_check_needed' }
  | { code: 'upload_not_started' }
  | { code: 'side_not_collected' }
  | { code: 'photos_missing'; sides: PhotoSide[] }
  | { code: 'nothing_to_recover' }
  | { code: 'identity_required' }
  | { code: 'bank_account_required' }
  | { code: 'already_requested_today' }
  | { code: 'nothing_to_pay' }
  | { code: 'amount_changed'; netYen: number }
  | { code: 'payout_held'; hold: PayoutHold }
  | { code: 'wrong_payout_status'; currentStatus: PayoutStatus }
  | { code: 'sent_by_provider' }
  | { code: 'month_closed' }
  | { code: 'close_blocked' }
  | { code: 'close_running' }
  | { code: 'file_not_ready' }
  | { code: 'file_partly_paid' }
  | { code: 'before_transfer_day'; transferOn: Day }
  | { code: 'nothing_to_resolve' }
  | { code: 'earnings_in_other_payout' };

export type PointRefusal =
  | { code: 'not_enough_points'; balance: number }
  | { code: 'points_off' }
  | { code: 'video_not_watched' }
  | { code: 'not_todays_quiz' }
  | { code: 'quiz_answered' }
  | { code: 'quiz_in_use' }
  | { code: 'exchange_settled' }
  | { code: 'code_already_given' };

/** Every way in which a rule can say no to a well-formed request. */
export type Refusal =
  | ApplyRefusal
  | PayRefusal
  | PointRefusal
  | { code: 'profile_required' }
  | { code: 'already_declined' }
  | { code: 'already_compensated' }
  | { code: 'not_full' }
  | { code: 'too_many_saved'; maximum: number }
  | { code: 'wrong_status'; currentStatus: ApplicationStatus }
  | { code: 'application_expired' }
  | { code: 'too_late_to_cancel' }
  | { code: 'shift_not_started' }
  | { code: 'shift_already_started' }
  | { code: 'work_has_begun'; workerName: string }
  | { code: 'edit_breaks_booking'; workerName: string; reason: WorkRefusal }
  | { code: 'profile_breaks_booking'; date: Day; reason: WorkRefusal }
  | { code: 'slots_below_filled'; filled: number }
  | { code: 'pay_below_booked' }
  | { code: 'edited_elsewhere' }
  | { code: 'changed_again' }
  | { code: 'change_not_accepted' }
  | { code: 'cost_changed'; costYen: number }
  | { code: 'table_in_force' }
  | { code: 'already_published' }
  | { code: 'copy_refused'; date: Day; reason: InputError }
  | { code: 'not_published' }
  | { code: 'venue_in_use' }
  | { code: 'not_shift_day' }
  | { code: 'shift_over' }
  | { code: 'not_clocking_time' }
  | { code: 'nobody_booked' }
  | { code: 'thread_full' }
  | { code: 'already_disputed' }
  | { code: 'session_full' }
  | { code: 'session_started' }
  | { code: 'session_not_started' }
  | { code: 'session_cancelled' }
  | { code: 'already_booked' }
  | { code: 'not_booked' }
  | { code: 'email_taken' }
  | { code: 'setup_expired' }
  | { code: 'last_admin' }
  | ({ code: 'deletion_blocked' } & Ties);

/** Every way in which a request can fail before a rule sees it. */
export type Fault =
  | { code: 'invalid_input' }
  | { code: 'import_refused'; errorCount: number }
  | { code: 'malformed_request' }
  | { code: 'body_too_large'; limitKilobytes: number }
  | { code: 'range_not_satisfiable' }
  | { code: 'unauthenticated' }
  | { code: 'invalid_credentials' }
  | { code: 'code_required' }
  | { code: 'authenticator_required' }
  | { code: 'forbidden' }
  | { code: 'cross_site_request' }
  | { code: 'not_found' }
  | { code: 'too_many_attempts'; retryAfterSeconds: number }
  | { code: 'request_in_progress' }
  | { code: 'idempotency_key_reused' }
  | { code: 'unavailable'; retryAfterSeconds: number }
  | { code: 'storage_full' }
  | { code: 'server_error' };
