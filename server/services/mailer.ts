import { createTransport } from 'nodemailer';

import { CODE_MINUTES } from '@shared/accounts/signIn';

import type { Settings } from '../settings';

export interface Mailer {
  sendCode(address: string, code: string): Promise<void>;
  confirmDeletion(address: string): Promise<void>;
}

const TIMEOUT_MS = 10_000;

const consoleMailer: Mailer = {
  sendCode: async (address, code) => console.log(`Sign-in code for ${address}: ${code}`),
  confirmDeletion: async () => console.log('An account was deleted. No mail was sent.'),
};

export function createMailer({ SMTP_URL, MAIL_FROM }: Settings): Mailer {
  if (!SMTP_URL) return consoleMailer;
  const transport = createTransport({
    url: SMTP_URL,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  async function send(to: string, subject: string, ...paragraphs: string[]): Promise<void> {
    await transport.sendMail({ from: MAIL_FROM, to, subject, text: paragraphs.join('\n\n') });
  }
  return {
    sendCode: (address, code) =>
      send(
        address,
        'Your Weight Workout Tracker code',
        `Your code is ${code}`,
        `It works once, for ${CODE_MINUTES} minutes. Don't share it: it can open or delete your account.`,
        "If you didn't ask for it, you can ignore this message.",
      ),
    confirmDeletion: (address) =>
      send(
        address,
        'Your Weight Workout Tracker account has been deleted',
        'Your account has been deleted, with all of its records and photos. This cannot be undone.',
        'Any device that was still signed in keeps its own copy. Open the app there and it will offer to erase it.',
        'We no longer hold your address, and will not write again.',
      ),
  };
}
