import { causeName } from '../../common/rules';
import { chatStrings } from '../../common/strings/chat';

/** @import { CauseId, Match } from '../../common/rules' */

const COUNT = 3;

/**
 * First lines drawn from the gift, its charity and the causes that the two share.
 * @param {Match} match
 * @param {CauseId[]} myCauseIds
 */
export function suggestOpeners({ gift, profile }, myCauseIds) {
  const { openers } = chatStrings;
  const shared = profile.causeIds.find((id) => myCauseIds.includes(id));
  const theirs = profile.causeIds.find((id) => !myCauseIds.includes(id));
  const received = gift?.senderId === profile.userId;
  return [
    gift && (received ? openers.thanks : openers.glad)(gift.giftTypeId),
    gift && (received ? openers.whyCharity : openers.knewCharity)(gift.charity.name),
    shared && openers.sharedCause(causeName(shared)),
    theirs && openers.theirCause(causeName(theirs)),
    ...openers.general,
  ]
    .flatMap((opener) => opener ?? [])
    .slice(0, COUNT);
}
