export type Mail = { to: string; subject: string; text: string }

export type Mailer = {
  /** Rejects with `UnavailableError` when the mail server does not take the mail. */
  sendMail: (mail: Mail) => Promise<void>
}
