/** `undetermined` can be requested in the app; `denied` changes only in the system settings. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied'
