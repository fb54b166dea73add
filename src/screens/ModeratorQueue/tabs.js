import { MODERATION_QUEUES } from '../../common/rules';
import { PhotosTab } from '../shared/moderation/photos/PhotosTab';
import { MemberSearch } from './MemberSearch';
import { Overview } from './Overview/Overview';

/** The tabs that are not queues. Each is given `takesKeys`. */
export const OTHER_TABS = { photos: PhotosTab, members: MemberSearch, overview: Overview };

/** @typedef {import('../../common/rules').ModerationQueue | keyof typeof OTHER_TABS} Tab */

export const TABS = /** @type {Tab[]} */ ([...MODERATION_QUEUES, ...Object.keys(OTHER_TABS)]);
