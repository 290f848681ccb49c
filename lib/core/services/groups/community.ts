import { type CommunityServer, createCommunityServer } from '@/lib/core/services/communityServer';
import { keychainStorage, type SecretStorage } from '@/lib/core/services/secretStorage';

export type CommunityServices = { communityServer: CommunityServer; secretStorage: SecretStorage };

export function createDeviceCommunityServices(): CommunityServices {
  return {
    // app.config.js refuses a release build without these variables.
    communityServer: createCommunityServer(
      process.env.EXPO_PUBLIC_API_URL ?? '',
      process.env.EXPO_PUBLIC_CONTACT_EMAIL ?? '',
    ),
    secretStorage: keychainStorage,
  };
}
