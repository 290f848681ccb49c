export const DEV_CONTACT_EMAIL = 'moderator@example.com';

/** Returns the address of the server that `npm run dev` starts on `hostname`. */
export function getDevApiUrl(hostname: string): string {
  return `http://${hostname}:8000`;
}
