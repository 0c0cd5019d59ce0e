import { useDevice } from '../../device';
import { useShowToast } from '../../sync';

/** Offers CSV text to the share sheet, where the user can save it. */
export function useShareCsv(): (fileName: string, text: string) => Promise<void> {
  const { fileSystem, shareSheet } = useDevice();
  const showToast = useShowToast();
  return async (fileName, text) => {
    try {
      const uri = await fileSystem.writeTemporaryFile(fileName, text);
      await shareSheet.shareFile({ uri, fileName, mimeType: 'text/csv' });
    } catch {
      showToast({ message: "The file couldn't be saved. Try again.", tone: 'error' });
    }
  };
}
