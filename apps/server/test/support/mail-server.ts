import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { callbackify } from 'node:util';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export const MAIL_FROM = 'shifts@example.com';
const LOGIN = { username: MAIL_FROM, password: 'p@ss/word' };

export type MailServer = Awaited<ReturnType<typeof startMailServer>>;

/** A real SMTP server on the loopback address. With no certificate it offers no TLS. */
export async function startMailServer(
  options: { key?: string; cert?: string; secure?: true } = {},
) {
  const mails = [];
  const logins = [];
  /** For an address, the codes with which its next mails are refused. */
  const refusals = new Map<string, number[]>();

  const smtp = new SMTPServer({
    ...options,
    ...(!options.cert && { disabledCommands: ['STARTTLS'], allowInsecureAuth: true }),
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth({ username, password }, _session, answer) {
      logins.push(username);
      const isRight = username === LOGIN.username && password === LOGIN.password;
      answer(isRight ? null : new Error('Wrong password'), { user: username });
    },
    onRcptTo({ address }, _session, answer) {
      const responseCode = refusals.get(address)?.shift();
      answer(responseCode && Object.assign(new Error(`<${address}> is refused`), { responseCode }));
    },
    onData: callbackify(async (stream, { envelope, secure }) => {
      const raw = await buffer(stream);
      const recipients = envelope.rcptTo.map(({ address }) => address);
      mails.push({ ...(await simpleParser(raw)), raw: raw.toString(), recipients, secure });
    }),
  });
  // A client that distrusts the certificate hangs up in the middle of the handshake.
  smtp.on('error', () => undefined);
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  const login = Object.values(LOGIN).map(encodeURIComponent).join(':');
  const address = `${options.secure ? 'smtps' : 'smtp'}://${login}@127.0.0.1:${smtp.server.address().port}`;
  return {
    address,
    settings: { SMTP_URL: options.cert ? address : `${address}?ignoreTLS=true`, MAIL_FROM },
    logins,
    refusals,
    mails,
    mailsTo: (email: string) => mails.filter((mail) => mail.recipients.includes(email)),
    [Symbol.asyncDispose]: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}
