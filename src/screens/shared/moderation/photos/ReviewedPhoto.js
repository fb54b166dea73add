import { Photo } from '../../../../components/media/Photo';

const BLUR_RADIUS = 24;

/**
 * A whole photo, uncropped, since what breaks a rule may be at an edge.
 * @param {object} props
 * @param {import('../../../../common/rules').OwnPhoto} props.photo
 * @param {number} props.width in points
 * @param {boolean} [props.blurred]
 * @param {string} [props.label]
 * @param {() => void} [props.onLoad]
 * @param {import('react-native').StyleProp<import('react-native').ViewStyle>} props.style
 */
export function ReviewedPhoto({ photo, blurred, ...props }) {
  return (
    <Photo
      // Otherwise a browser shows the last photo, unblurred, until this one has loaded.
      key={photo.path}
      url={photo.url}
      fit="contain"
      blurRadius={blurred ? BLUR_RADIUS : undefined}
      {...props}
    />
  );
}
