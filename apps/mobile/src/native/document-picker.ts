import { errorCodes, isErrorWithCode, pick, types } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import type { DocumentPicker } from '../device';

/** Android's providers label a CSV file with any of these types. */
const ANDROID_MIME_TYPES = ['text/*', 'application/csv', 'application/vnd.ms-excel'];
const IOS_TYPE_IDENTIFIERS = [types.plainText, 'public.delimited-values-text'];

export const documentPicker: DocumentPicker = {
  async pickCsvFile() {
    try {
      const [{ uri, name, size }] = await pick({
        type: Platform.OS === 'ios' ? IOS_TYPE_IDENTIFIERS : ANDROID_MIME_TYPES,
      });
      return { uri, fileName: name ?? 'Spreadsheet.csv', fileSizeBytes: size ?? 0 };
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },
};
