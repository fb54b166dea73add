import { controls } from './support';

/** `files` holds the `{ filename, text }` of all that was offered in the share sheet. */
export const shareSheet = controls(() => ({ files: [] }));

export const shareLibrary = {
  __esModule: true,
  default: {
    async open({ url, filename }) {
      const text = Buffer.from(url.split(';base64,')[1], 'base64').toString();
      shareSheet.files.push({ filename, text });
      return { success: true, message: '' };
    },
  },
};
