import { createCommunityServer } from '@/lib/core/services/communityServer';
import type { CommunityServices } from '@/lib/core/services/groups/community';
import Constants from 'expo-constants';

import type { StandInOptions } from '@/dev/standIns/options';

const SERVER_PORT = 8000;
const CONTACT_EMAIL = 'moderator@example.com';

/** A browser has no keychain, so ordinary storage holds the secrets. */
export function createCommunityStandIns({ storage, controls }: StandInOptions): CommunityServices {
  const apiUrl = controls.get('apiUrl') ?? `http://localhost:${SERVER_PORT}`;
  return { communityServer: createCommunityServer(apiUrl, CONTACT_EMAIL), secretStorage: storage };
}

/** The development server runs on the computer that serves the bundle. */
export function createCommunityPhoneOverrides(
  _options: StandInOptions,
): Partial<CommunityServices> {
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
  const apiUrl = `http://${hostname}:${SERVER_PORT}`;
  return { communityServer: createCommunityServer(apiUrl, CONTACT_EMAIL) };
}
