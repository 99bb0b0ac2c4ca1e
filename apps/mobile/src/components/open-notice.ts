import type { Notification } from '@single-shift/api-client';
import { type Href, router } from 'expo-router';
import { useLocalState } from '../data/local-state';

function destinationOf(notification: Notification): Href {
  switch (notification.type) {
    case 'application_status':
      if (notification.status === 'confirmed') return `/day/${notification.applicationId}`;
      return notification.status === 'completed'
        ? `/earnings/${notification.applicationId}`
        : '/shifts?section=cancelled';
    case 'offer':
    case 'posting_changed':
      return `/postings/${notification.postingId}`;
    case 'match':
      return notification.postingIds.length === 1
        ? `/postings/${notification.postingIds[0]}?from=alert`
        : `/matches?ids=${notification.postingIds.join()}`;
    case 'record_reversed':
      return '/shifts?section=confirmed';
    case 'reconfirm':
      return `/day/${notification.applicationId}`;
    case 'message':
      return `/messages/${notification.applicationId}`;
    case 'suspension':
      return '/me';
    case 'dispute_refused':
    case 'pay_corrected':
      return `/earnings/${notification.applicationId}`;
    case 'payout_status':
      return '/earnings?list=payouts';
    case 'training_cancelled':
      return '/training';
    case 'identity_status':
      return '/identity';
    case 'bank_account_changed':
    case 'bank_account_needed':
      return '/bank-account';
    case 'card_expiring':
      return '/hours';
    case 'password_changed':
      return '/settings';
    case 'exchange_status':
      return '/gift-codes';
    case 'promotion':
      return '/search';
  }
}

/** Shows what a notification is about. For a promotion, that is the shifts which it was aimed by. */
export function openNotice(notification: Notification): void {
  if (notification.type === 'promotion') {
    const { prefecture, category } = notification;
    useLocalState.setState({
      filters: { prefecture: prefecture ?? undefined, category: category ?? undefined },
    });
  }
  router.navigate(destinationOf(notification));
}
