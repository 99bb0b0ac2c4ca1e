import type { Notification } from '@single-shift/api-client';
import type { Href } from 'expo-router';

/** The screen that shows what a notification is about. */
export function destinationOf(notification: Notification): Href {
  switch (notification.type) {
    case 'application_status':
      if (notification.status === 'confirmed') return `/day/${notification.applicationId}`;
      return notification.status === 'completed'
        ? `/earnings/${notification.applicationId}`
        : '/shifts?section=cancelled';
    case 'posting_changed':
      return `/postings/${notification.postingId}`;
    case 'record_reversed':
      return '/shifts?section=confirmed';
    case 'pay_corrected':
      return `/earnings/${notification.applicationId}`;
    case 'payout_status':
      return '/earnings?list=payouts';
    case 'training_cancelled':
      return '/training';
    case 'identity_status':
      return '/identity';
    case 'bank_account_changed':
      return '/bank-account';
  }
}
