// React Native keeps a Blob's bytes on the native side, and JavaScript holds only their id.
import { randomUUID } from 'node:crypto';

const stored = new Map();

const bytesOf = ({ blobId, offset, size }) => stored.get(blobId).subarray(offset, offset + size);

/** A downloaded body, as the networking module describes it. On Android it has no type. */
export function storeBlob(bytes) {
  const blobId = randomUUID();
  stored.set(blobId, bytes);
  return { blobId, offset: 0, size: bytes.length };
}

export const blobModules = {
  BlobModule: {
    getConstants: () => ({ BLOB_URI_SCHEME: 'content', BLOB_URI_HOST: null }),
    addNetworkingHandler() {},
    createFromParts(parts, blobId) {
      const read = ({ type, data }) => (type === 'blob' ? bytesOf(data) : Buffer.from(data));
      stored.set(blobId, Buffer.concat(parts.map(read)));
    },
    release: (blobId) => void stored.delete(blobId),
  },
  FileReaderModule: {
    readAsText: async (blob) => bytesOf(blob).toString(),
    readAsDataURL: async (blob) =>
      `data:${blob.type || 'application/octet-stream'};base64,${bytesOf(blob).toString('base64')}`,
  },
};
