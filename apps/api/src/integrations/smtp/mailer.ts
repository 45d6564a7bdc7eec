export interface Mailer {
  send(mail: { to: string; subject: string; text: string }): Promise<void>;
}

export interface MailError {
  code?: string;
  command?: string;
  responseCode?: number;
}

/** A malformed address or no such mailbox. Other refusals, as of relaying, are the operator's to mend. */
export const refusesAddress = ({ command, responseCode = 0 }: MailError) =>
  command === 'RCPT TO' && [501, 550, 553].includes(responseCode);
