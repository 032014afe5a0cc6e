export const proof = {}
