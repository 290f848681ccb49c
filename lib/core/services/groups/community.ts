export type CommunityServices = object;

export function createDeviceCommunityServices(): CommunityServices {
  return {};
}
