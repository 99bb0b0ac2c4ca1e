import { createTransport } from 'nodemailer';
import type { Config } from '../platform/config.ts';
import { PermanentFailure } from '../platform/failed-jobs.ts';
import type { Mailer } from '../platform/providers.ts';

const TIMEOUTS = {
  dnsTimeout: 10_000,
  connectionTimeout: 10_000,
  greetingTimeout: 10_000,
  socketTimeout: 30_000,
};

interface SmtpError extends Error {
  command?: string;
  responseCode?: number;
}

function toFailure({ message, command = '', responseCode = 0 }: SmtpError): Error {
  // A mail server quotes the address, which neither a log nor the list of failures may keep.
  const reason = `SMTP: ${message.replaceAll(/[^\s<]+@[^\s>]+/g, '…')}`;
  // A refused login or sender is no fault of this mail, and passes once the settings are mended.
  const isAboutThisMail = ['RCPT TO', 'DATA'].includes(command);
  return isAboutThisMail && responseCode >= 500 ? new PermanentFailure(reason) : new Error(reason);
}

export function smtpMailer(
  { url, from }: NonNullable<Config['smtp']>,
  senderName: () => Promise<string>,
): Mailer {
  // Left to itself, Nodemailer sends the password and the mail in the clear if TLS is not offered.
  const requireTLS = new URL(url).searchParams.get('ignoreTLS') !== 'true';
  const transport = createTransport({ url, requireTLS, ...TIMEOUTS });
  const [, domain] = from.split('@');

  return {
    reachesAddressee: true,
    async send(to, subject, text, mailId) {
      const mail = {
        from: { name: await senderName(), address: from },
        to: { name: '', address: to },
        subject,
        text,
        messageId: `<${mailId}@${domain}>`,
        // Keeps out-of-office replies away (RFC 3834).
        headers: { 'auto-submitted': 'auto-generated' },
      };
      await transport.sendMail(mail).catch((error: SmtpError) => {
        throw toFailure(error);
      });
    },
  };
}
