/** What a member can switch off. Each kind of notice belongs to one, and `mail` covers a channel. */
export const NOTIFICATION_SWITCHES = /** @type {const} */ ([
  'gifts',
  'matches',
  'messages',
  'reminders',
  'dates',
  'payouts',
  'nearby',
  'reviews',
  'mail',
]);

/** @typedef {(typeof NOTIFICATION_SWITCHES)[number]} NotificationSwitch */
