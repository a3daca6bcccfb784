import { createApiClient } from './api-client';
import type { ApiProcess } from './api-process';

interface Mail {
  recipient: string;
  subject: string;
  text: string;
}

export type TestServer = ReturnType<typeof createTestServer>;

/** Calls the control routes of server/dev/e2e.py, on every process at once. */
export function createTestServer(processes: ApiProcess[]) {
  const urls = processes.map(({ url }) => url);
  const clients = urls.map((url) => createApiClient(`${url}/test-control`));

  return {
    urls,
    url: urls[0] as string,

    /** Sets the clock, which then stands still. */
    async setServerTime(time: string) {
      await Promise.all(clients.map((client) => client.put('/time', { time })));
    },

    /** Runs each periodic job once and waits for it. */
    async runJobs() {
      await Promise.all(clients.map((client) => client.post('/jobs')));
    },

    /** Creates the demo agency around the server's current time. */
    async seedDemo() {
      await clients[0]?.post('/demo');
    },

    /** Sends the outbox, then returns what the SMTP sink has received for `recipient`. */
    async readMail(recipient: string): Promise<Mail[]> {
      const mailboxes = await Promise.all(clients.map((client) => client.get<Mail[]>('/mail')));
      return mailboxes.flat().filter((mail) => mail.recipient === recipient);
    },
  };
}
