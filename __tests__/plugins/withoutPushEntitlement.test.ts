import withNotifications from 'expo-notifications/app.plugin';

import withoutPushEntitlement from '@/plugins/withoutPushEntitlement';

it('removes only the entitlement that expo-notifications adds after it', async () => {
  const config = withNotifications(withoutPushEntitlement({ name: 'Evenkeel' }));
  const { modResults } = await config.mods.ios.entitlements({
    ...config,
    modResults: { 'com.apple.developer.icloud-services': ['CloudKit'] },
    modRequest: {},
  });
  expect(modResults).toEqual({ 'com.apple.developer.icloud-services': ['CloudKit'] });
});
