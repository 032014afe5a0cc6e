export type MailContent = { subject: string; text: string }
export type Mail = MailContent & { to: string }

/** The mail server reports that the address does not exist, so a retry cannot succeed. */
export class RecipientRejectedError extends Error {
  override name = 'RecipientRejectedError'

  constructor(cause: unknown) {
    super('The mail server rejected the recipient address permanently', { cause })
  }
}

export type Mailer = {
  /**
   * Rejects with `RecipientRejectedError` for an address that does not exist, and with
   * `UnavailableError` when the mail server does not take the mail for any other reason.
   */
  sendMail: (mail: Mail) => Promise<void>
}

/** For jobs: an outage rejects and is retried, while a mail to a nonexistent address is dropped. */
export async function sendNotice(mailer: Mailer, mail: Mail): Promise<void> {
  try {
    await mailer.sendMail(mail)
  } catch (error) {
    if (!(error instanceof RecipientRejectedError)) throw error
  }
}
