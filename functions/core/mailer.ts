export interface Attachment {
  filename: string;
  contentType: string;
  content: string;
}

export interface Mail {
  to: { name: string; address: string };
  subject: string;
  text: string;
  html: string;
  attachments?: Attachment[];
}

export interface Mailer {
  /** Rejects unless the mail server took the mail. */
  send(mail: Mail): Promise<void>;
}
