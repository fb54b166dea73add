import { cocktail } from './cocktail';
import { diamond } from './diamond';
import { kitten } from './kitten';
import { puppy } from './puppy';
import { rose } from './rose';

/** @type {Record<import('../../../../common/rules').GiftTypeId, import('../shapes').Drawing>} */
export const DRAWINGS = { kitten, puppy, rose, cocktail, diamond };
