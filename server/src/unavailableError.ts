/** A service that the server depends on is down. The request is answered 503 and can be retried. */
export class UnavailableError extends Error {
  override name = 'UnavailableError'
  readonly code: string

  constructor(service: 'database' | 'storage' | 'mail', cause: unknown) {
    super(`The ${service} service is unavailable`, { cause })
    this.code = `${service}_unavailable`
  }
}
