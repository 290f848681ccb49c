const { z } = require('zod');

const expoConfig = require('./config/expoConfig');

const releaseSettingsSchema = z.object({
  EXPO_PUBLIC_API_URL: z.url({ protocol: /^https$/, error: 'must be an https:// address' }),
  EXPO_PUBLIC_CONTACT_EMAIL: z.email('must be an e-mail address'),
});

module.exports = () => {
  // Expo sets NODE_ENV to production whenever it bundles for release.
  if (process.env.NODE_ENV === 'production') {
    const { error } = releaseSettingsSchema.safeParse(process.env);
    if (error) throw new Error(`Invalid release settings:\n${z.prettifyError(error)}`);
  }
  return expoConfig;
};
