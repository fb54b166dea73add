import { Photo } from '../media/Photo';

/**
 * @param {object} props
 * @param {{ thumbnailUrl: string | null } | null | undefined} props.photo
 * @param {number} [props.size]
 * @param {string} [props.label] only where no name stands beside it
 */
export function Avatar({ photo, size = 56, label }) {
  return (
    <Photo
      url={photo?.thumbnailUrl}
      label={label}
      fallbackIcon="person"
      style={{ width: size, height: size, borderRadius: size / 2 }}
    />
  );
}
