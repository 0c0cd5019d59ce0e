import Share from 'react-native-share';
import type { ShareSheet } from '../device';

export const shareSheet: ShareSheet = {
  async shareFile({ uri, mimeType, fileName }) {
    await Share.open({ url: uri, type: mimeType, filename: fileName, failOnCancel: false });
  },
};
