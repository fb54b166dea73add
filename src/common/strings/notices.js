/** @import { Notice } from '../rules' */

/**
 * Each kind's icon and sentence. `name` is "Someone" once that person is gone.
 * @type {{ [Kind in Notice['kind']]?: {
 *   icon: import('../../components/basics/Icon').IconName,
 *   text: (notice: Extract<Notice, { kind: Kind }>, name: string) => string,
 * } }}
 */
export const noticeWords = {
  match: { icon: 'heart-outline', text: (_, name) => `You matched with ${name}.` },

  gift: { icon: 'gift-outline', text: (_, name) => `${name} sent you a gift.` },

  review: {
    icon: 'shield-checkmark-outline',
    text: ({ review, approved }) => `Your ${review} was ${approved ? 'approved' : 'not approved'}.`,
  },
};
