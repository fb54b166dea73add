import { withFallback } from '../../../../common/strings/withFallback';
import { cocktail } from './cocktail';
import { diamond } from './diamond';
import { kitten } from './kitten';
import { parcel } from './parcel';
import { puppy } from './puppy';
import { rose } from './rose';

/** @type {Record<import('../../../../common/rules').GiftTypeId, import('../shapes').Drawing>} */
export const DRAWINGS = withFallback({ kitten, puppy, rose, cocktail, diamond }, parcel);
