import { causeName } from '../../common/rules';
import { chatStrings } from '../../common/strings/chat';

/** @import { CauseId, Match } from '../../common/rules' */

const COUNT = 3;

/**
 * First lines drawn from the gift and from what the other person wrote, the most personal first.
 * @param {Match} match
 * @param {CauseId[]} myCauseIds
 * @param {string} [favouriteCharity] the name of theirs
 */
export function suggestOpeners({ gift, profile }, myCauseIds, favouriteCharity) {
  const { openers } = chatStrings;
  const shared = profile.causeIds.filter((id) => myCauseIds.includes(id));
  const others = profile.causeIds.filter((id) => !myCauseIds.includes(id));
  const noted = [...shared, ...others].find((id) => profile.causeNotes?.[id]);
  const received = gift?.senderId === profile.userId;
  /** @type {(id: CauseId | undefined, opener: (cause: string) => string) => string | false} */
  const aboutCause = (id, opener) => id !== undefined && id !== noted && opener(causeName(id));
  return [
    gift && (received ? openers.thanks : openers.glad)(gift.giftTypeId),
    noted && openers.causeNote(profile.causeNotes[noted] ?? ''),
    favouriteCharity && openers.favouriteCharity(favouriteCharity),
    gift?.charity.name !== favouriteCharity &&
      gift &&
      (received ? openers.whyCharity : openers.knewCharity)(gift.charity.name),
    aboutCause(shared[0], openers.sharedCause),
    profile.work && openers.work(profile.work),
    aboutCause(others[0], openers.theirCause),
    ...openers.general,
  ]
    .flatMap((opener) => opener || [])
    .slice(0, COUNT);
}
