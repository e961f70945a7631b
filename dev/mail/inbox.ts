import { urlOf } from '../emulator/ports';

export interface ReceivedMail {
  id: string;
  receivedAt: number;
  from: string;
  to: string[];
  subject: string;
  text: string;
  html: string | null;
}

async function ask(method: string, path: string): Promise<Response> {
  const response = await fetch(`${urlOf('inbox')}/api/${path}`, { method });
  if (!response.ok) throw new Error(`The inbox answered ${response.status} to ${method} ${path}.`);
  return response;
}

/** The running mail server, from any process. */
export const inbox = {
  /** Oldest first. */
  async mails(to?: string): Promise<ReceivedMail[]> {
    const mails = (await (await ask('GET', 'mails')).json()) as ReceivedMail[];
    return to === undefined ? mails : mails.filter(mail => mail.to.includes(to.toLowerCase()));
  },

  /** Makes the server turn away the next deliveries, as a busy mail server would. */
  async failNext(times: number): Promise<void> {
    await ask('PUT', `failures?times=${times}`);
  },

  /** Forgets the mails and any failures still to come. */
  async clear(): Promise<void> {
    await ask('DELETE', 'mails');
  },
};
