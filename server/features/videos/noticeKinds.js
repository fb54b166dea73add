import { Type } from 'typebox';
import { OneOf } from '../../platform/http/schemas.js';
import { noticeKind } from '../notices/noticeKind.js';

export const REVIEW_NOTICES = {
  review: noticeKind({
    setting: 'reviews',
    title: 'Your review is done',
    body: 'See the result.',
    details: { review: OneOf(['video', 'verification']), approved: Type.Boolean() },
    path: ({ review }) => `/me/${review}`,
  }),

  video_failed: noticeKind({
    setting: 'reviews',
    title: 'Your video could not be prepared',
    body: 'Please send another.',
    details: { review: OneOf(['video', 'verification']) },
    path: ({ review }) => `/me/${review}`,
  }),
};
