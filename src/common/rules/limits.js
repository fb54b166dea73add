const MB = 1024 * 1024;

/** Text lengths, in graphemes. */
export const TEXT_LIMITS = Object.freeze({
  displayName: 30,
  bio: 500,
  work: 60,
  causeNote: 140,
  giftNote: 140,
  message: 1000,
  reportText: 1000,
  decisionReason: 500,
});

export const PHOTO_COUNT = Object.freeze({ min: 1, max: 6 });
export const CAUSE_COUNT = Object.freeze({ min: 1, max: 5 });
export const AGE_RANGE = Object.freeze({ min: 18, max: 99 });
export const HEIGHT_RANGE_CM = Object.freeze({ min: 90, max: 240 });
export const DISTANCE_RANGE_KM = Object.freeze({ min: 1, max: 160 });

export const MAX_JSON_BYTES = 64 * 1024;
export const MAX_PAGE_SIZE = 100;

/**
 * @template Item
 * @typedef {{ items: Item[], nextCursor: string | null }} Page
 */
export const MAX_PHOTO_BYTES = 25 * MB;
export const MAX_PHOTO_PIXELS = 110_000_000;
export const MAX_VIDEO_BYTES = 500 * MB;
export const MAX_VIDEO_SECONDS = 60;
export const MAX_SELFIE_SECONDS = 15;

/** An upload that no profile takes up is erased after this long. */
export const UNUSED_UPLOAD_HOURS = 24;
/** In pixels: the sizes in which a photo is served as WebP. */
export const PHOTO_WIDTHS = Object.freeze([360, 720, 1080]);

/** A swiped profile stays out of Discover for this long. */
export const SWIPE_HIDES_DAYS = 30;
/** Days without opening the app, after which a member is warned, and then hidden. */
export const AWAY_DAYS = Object.freeze({ warned: 53, hidden: 60 });
/** How many cards one request can have checked again. */
export const MAX_RECHECKED_CARDS = 50;
