/** The outside world. Only jobs call these, so a failure is retried and never blocks a request. */
export interface Providers {
  mailer: Mailer;
  notifier: Notifier;
}

export interface Mailer {
  /** False when staff read the mail instead of its addressee, so it must carry no secret. */
  readonly reachesAddressee: boolean;
  send(to: string, subject: string, body: string): Promise<void>;
}

export interface Push {
  notificationId: string;
  workerId: string;
  deviceTokens: string[];
  title: string;
  body: string;
  payload: { type: string };
}

export interface Notifier {
  send(push: Push): Promise<void>;
}
