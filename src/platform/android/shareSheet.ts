import Share from 'react-native-share';
import type { ShareSheet } from '../documentOutput';

/** Encodes each segment, because a file name can contain `#`, `?` or `%`. */
function convertToFileUrl(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export const shareSheet: ShareSheet = {
  async shareFile(file, message) {
    await Share.open({
      url: convertToFileUrl(file.path),
      type: file.mimeType,
      title: file.fileName,
      message,
      failOnCancel: false,
    });
  },
};
