import { eq, gte, sql, sum } from 'drizzle-orm'

import { usageEvents } from '../../db/schema/index.ts'
import type { Dependencies } from '../../dependencies.ts'
import { createRateLimitError } from '../../http/rateLimit.ts'
import { addMilliseconds, HOUR_MS } from '../../time.ts'
import type { UsageEvent } from './schemas.ts'

/** Bounds the table when a client invents versions; a limit per client would need its address. */
const MAX_ROW_COUNT_PER_HOUR = 5_000

type UsageEventCount = Omit<typeof usageEvents.$inferSelect, 'hour'>

function truncateToHour(date: Date): Date {
  return new Date(Math.floor(date.getTime() / HOUR_MS) * HOUR_MS)
}

/** Stores only one counter per hour, name, version and platform. */
export function recordUsageEvents(
  { database, getCurrentTime }: Dependencies,
  events: UsageEvent[],
): Promise<void> {
  const now = getCurrentTime()
  const hour = truncateToHour(now)
  return database.runAsSystem(async (transaction) => {
    const rowCount = await transaction.$count(usageEvents, eq(usageEvents.hour, hour))
    if (rowCount >= MAX_ROW_COUNT_PER_HOUR) {
      throw createRateLimitError(now, addMilliseconds(hour, HOUR_MS))
    }
    // The order makes concurrent requests lock shared counters in the same sequence.
    await transaction.execute(sql`
      insert into ${usageEvents} (hour, name, app_version, platform, event_count)
      select ${hour}::timestamptz, name, "appVersion", platform, count(*)
      from json_to_recordset(${JSON.stringify(events)})
        as events (name text, "appVersion" text, platform platform)
      group by name, "appVersion", platform
      order by name, "appVersion", platform
      on conflict (hour, name, app_version, platform)
      do update set event_count = ${usageEvents.eventCount} + excluded.event_count`)
  })
}

/** Sums the counters from the hour that contains `since`. */
export function countUsageEvents(
  { database }: Pick<Dependencies, 'database'>,
  since: Date,
): Promise<UsageEventCount[]> {
  const { name, appVersion, platform, eventCount } = usageEvents
  return database.queryAsSystem((transaction) =>
    transaction
      .select({ name, appVersion, platform, eventCount: sum(eventCount).mapWith(Number) })
      .from(usageEvents)
      .where(gte(usageEvents.hour, truncateToHour(since)))
      .groupBy(name, appVersion, platform)
      .orderBy(name, appVersion, platform),
  )
}
