import {EventEmitter, once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {text} from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import {SMTPServer} from 'smtp-server';

export interface CaughtMail {
  to: string;
  text: string;
  signInCode: string;
}

export interface MailCatcher {
  smtpUrl: string;
  /** Oldest first. */
  messages: CaughtMail[];
  /** Resolves to the next message for `address`. Call it before the action that sends the mail. */
  waitForMail(address: string): Promise<CaughtMail>;
  stopCatcher(): Promise<void>;
}

export async function startMailCatcher(): Promise<MailCatcher> {
  const messages: CaughtMail[] = [];
  const events = new EventEmitter().setMaxListeners(0);

  async function storeMessage(source: string): Promise<void> {
    const mail = await PostalMime.parse(source);
    const body = mail.text ?? '';
    const message = {
      to: mail.to?.[0]?.address ?? '',
      text: body,
      signInCode: /\d{6}/.exec(body)?.[0] ?? '',
    };
    messages.push(message);
    events.emit(message.to, message);
  }

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, _session, callback) =>
      text(stream)
        .then(storeMessage)
        .then(() => callback(), callback),
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages,
    waitForMail: async address => (await once(events, address))[0],
    stopCatcher: () => new Promise(resolve => server.close(() => resolve())),
  };
}
