/** A way to reach people outside the app. */
export interface Channel<M> {
  /** Gives 'logged' where no transport is set up, and throws if the message was not taken. */
  send(message: M): Promise<'sent' | 'logged'>;
}

export interface MailMessage {
  /** The same each time that it is sent, so that a mail program can tell a repeat. */
  id?: string;
  to: string;
  fromName: string;
  subject: string;
  text: string;
  html?: string;
  /** Where a POST switches such mail off, for the mail program's own button (RFC 8058). */
  unsubscribeUrl?: string;
}

export interface SmsMessage {
  to: string;
  sender: string;
  text: string;
}
