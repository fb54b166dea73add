import { Photo } from '../media/Photo';

/** @param {{ charity: { logoUrl: string }, size?: number }} props */
export function CharityLogo({ charity, size = 44 }) {
  return (
    <Photo
      url={charity.logoUrl}
      fallbackIcon="ribbon-outline"
      style={{ width: size, height: size, borderRadius: size * 0.28 }}
    />
  );
}
