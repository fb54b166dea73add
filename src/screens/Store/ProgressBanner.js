import { CREDIT_PACKS, CREDIT_PACK_IDS } from '../../common/rules';
import { storeStrings } from '../../common/strings/store';
import { Banner } from '../../components/feedback/Banner';

/** @import { Progress } from '../../redux/credits/slice' */

/** @type {(progress: Progress) => Parameters<typeof Banner>[0] | null} */
function bannerOf(progress) {
  switch (progress.step) {
    case 'idle':
    case 'paying':
    case 'restoring':
      return null;
    case 'granted': {
      const pack = CREDIT_PACK_IDS.find((id) => id === progress.productId);
      return { tone: 'success', message: storeStrings.granted(pack && CREDIT_PACKS[pack]) };
    }
    case 'refused':
      return { tone: 'error', message: progress.message };
    case 'unreachable':
      return { tone: 'error', message: storeStrings.unreachable };
    case 'failed':
    case 'otherAccount':
      return { tone: 'error', message: storeStrings.progress[progress.step] };
    default:
      return { message: storeStrings.progress[progress.step] };
  }
}

/** @param {Progress} progress */
export const hasBanner = (progress) => bannerOf(progress) !== null;

/** @param {{ progress: Progress }} props */
export function ProgressBanner({ progress }) {
  const banner = bannerOf(progress);
  return banner && <Banner {...banner} />;
}
