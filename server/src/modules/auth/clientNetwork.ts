import ipaddr from 'ipaddr.js'

/** Returns an IPv4 address, or an IPv6 address's /64 prefix, all of which one subscriber controls. */
export function getClientNetwork(clientIp: string): string {
  // A proxy can forward an identifier that is no address, such as "unknown".
  if (!ipaddr.isValid(clientIp)) return clientIp
  const address = ipaddr.process(clientIp)
  if (address.kind() === 'ipv4') return address.toString()
  return ipaddr.IPv6.networkAddressFromCIDR(`${clientIp}/64`).toString()
}
