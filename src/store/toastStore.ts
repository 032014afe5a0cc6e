import { create } from 'zustand'

export type Toast = {
  type: 'success' | 'error' | 'info'
  text: string
  action?: { label: string; onPress: () => void }
}

/** The most recent toast, which `useToasts` presents. */
export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }))
