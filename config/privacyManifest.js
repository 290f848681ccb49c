const describeCollectedData = (type) => ({
  NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
  // Posts are linked to the anonymous community id; a crash report has no id.
  NSPrivacyCollectedDataTypeLinked: type !== 'CrashData',
  NSPrivacyCollectedDataTypeTracking: false,
  NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
});

/** The required-reason APIs that React Native and the Expo modules call, with Apple's reason codes. */
const ACCESSED_API_REASONS = {
  UserDefaults: 'CA92.1',
  FileTimestamp: 'C617.1',
  SystemBootTime: '35F9.1',
  DiskSpace: 'E174.1',
};

module.exports = {
  NSPrivacyTracking: false,
  NSPrivacyCollectedDataTypes: ['CrashData', 'OtherUserContent', 'UserID'].map(
    describeCollectedData,
  ),
  NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([category, reason]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: [reason],
  })),
};
