import { causeName } from '../../common/rules';
import { giftsStrings } from '../../common/strings/gifts';
import { Citation } from './Citation';

/** @param {{ quote: import('../../common/rules').Gift['quote'] }} props the cause line replied to */
export function GiftQuote({ quote }) {
  if (!quote) return null;
  return <Citation source={giftsStrings.inReplyTo(causeName(quote.causeId))} text={quote.text} />;
}
