import { Linking } from 'react-native';
import { useShowToast } from '../../sync';

/** Opens a URL outside the app, and says so when the phone has no app for it. */
export function useOpenLink(): (url: string) => void {
  const showToast = useShowToast();
  async function openLink(url: string): Promise<void> {
    try {
      await Linking.openURL(url);
    } catch {
      showToast({ message: "That link couldn't be opened.", tone: 'error' });
    }
  }
  return (url) => void openLink(url);
}
