import { profileStrings } from '../../../common/strings/profile';
import { Banner } from '../../../components/feedback/Banner';
import { useAppSelector } from '../../../redux/hooks';
import { selectProfile } from '../../../redux/me/slice';

const strings = profileStrings.photos;

/** Says which of the member's saved photos others cannot see yet, if any. */
export function PhotoReviewNote() {
  const photos = useAppSelector((state) => selectProfile(state)?.photos) ?? [];
  const count = photos.filter(({ inReview }) => inReview).length;
  if (!count) return null;
  const message = strings.someInReview(count);
  return <Banner message={count < photos.length ? message : `${message} ${strings.notListed}`} />;
}
