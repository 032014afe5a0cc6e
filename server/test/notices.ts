import { runDueJobs } from './jobs.ts'
import { advanceClock, mailer } from './server.ts'

/** Advances the clock, then runs the due jobs and the due jobs that those enqueue. */
export async function runJobsAfter(durationMs: number) {
  advanceClock(durationMs)
  await runDueJobs()
  await runDueJobs()
}

export function listMailSubjects(address: string) {
  return mailer.sentMails.filter((mail) => mail.to === address).map((mail) => mail.subject)
}
