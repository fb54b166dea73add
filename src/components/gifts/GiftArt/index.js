export { GiftArt } from './GiftArt';
export { GiftBurst } from './GiftBurst';
