import { Share } from 'react-native';

/**
 * Offers a text in the system's share sheet. Android cannot tell whether it was dismissed.
 * @param {string} message
 * @returns {Promise<'shared' | 'copied' | 'dismissed'>}
 */
export async function shareText(message) {
  const { action } = await Share.share({ message });
  return action === Share.sharedAction ? 'shared' : 'dismissed';
}
