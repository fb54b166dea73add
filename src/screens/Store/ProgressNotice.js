import { CREDIT_PACKS, CREDIT_PACK_IDS } from '../../common/rules';
import { storeStrings } from '../../common/strings/store';
import { Notice } from '../../components/Notice';

/** @import { Progress } from '../../redux/credits/slice' */

/** @type {(progress: Progress) => Parameters<typeof Notice>[0] | null} */
function noticeOf(progress) {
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
export const hasNews = (progress) => noticeOf(progress) !== null;

/** @param {{ progress: Progress }} props */
export function ProgressNotice({ progress }) {
  const notice = noticeOf(progress);
  return notice && <Notice {...notice} />;
}
