import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { chatStrings, unlessAbusive } from '../../common/strings/chat';
import { announce } from '../../utils/device/announce';

/** @import { Match, Message } from '../../common/rules' */

/**
 * Has a screen reader say what the other person writes while their chat is in view.
 * @param {Match} match
 * @param {Message[]} messages
 */
export function useSpokenArrivals({ profile, lastMessage }, messages) {
  const isFocused = useIsFocused();
  const knownSeq = useRef(lastMessage?.seq ?? 0);
  const speak = useEffectEvent((/** @type {Message} */ { senderId, body }) => {
    if (isFocused && senderId === profile.userId)
      announce(chatStrings.said(profile.displayName, unlessAbusive(body)));
  });

  useEffect(() => {
    for (const message of messages.filter(({ seq }) => seq > knownSeq.current)) {
      knownSeq.current = message.seq;
      speak(message);
    }
  }, [messages]);
}
