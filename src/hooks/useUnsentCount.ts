import { outboxStore } from '@/store/outboxStore'

/** The number of Outbox items. Drafts do not count. */
export function useUnsentCount(): number {
  return outboxStore.useStore((state) => state.records.size)
}
