import { useNavigation } from 'expo-router';

/**
 * Returns a function that closes the calling sheet. It does nothing once the sheet has closed,
 * so a double tap or a write that finishes late cannot also close the page below.
 */
export function useCloseSheet(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
