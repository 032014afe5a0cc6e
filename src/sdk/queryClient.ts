import { QueryClient } from '@tanstack/react-query'

/** For calls that need the network and are not cached. A failure shows at once, with a retry button. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, gcTime: 0, refetchOnWindowFocus: false },
  },
})
