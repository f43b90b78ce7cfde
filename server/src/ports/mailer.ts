export interface Mail {
  to: string;
  subject: string;
  text: string;
  attachments?: { filename: string; contentType: string; content: Buffer | string }[];
}

export interface Mailer {
  /** Rejects unless the mail server accepted the message. */
  sendMail(mail: Mail): Promise<void>;
}
