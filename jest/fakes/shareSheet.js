import { controls } from './support';

/** `files` holds the `{ filename, type, bytes, text }` of all that was offered in the share sheet. */
export const shareSheet = controls(() => ({ files: [] }));

export const shareLibrary = {
  __esModule: true,
  default: {
    async open({ url, filename }) {
      const [type, data] = url.replace('data:', '').split(';base64,');
      const bytes = Buffer.from(data, 'base64');
      shareSheet.files.push({ filename, type, bytes, text: bytes.toString() });
      return { success: true, message: '' };
    },
  },
};
