import { SERVER_URL } from '../../common/config';

/** @param {string} url media or a link from the server; a full URL or a local file stays as it is */
export function resolveUrl(url) {
  return url.startsWith('/') ? `${SERVER_URL}${url}` : url;
}
