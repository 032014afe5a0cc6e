// The dev server's demo member. Every member that its /dev routes create has the same PIN.
export const DEMO_EMAIL = 'erika@example.org'
export const DEV_PIN = '481902'
