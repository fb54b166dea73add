import { useEffect, useEffectEvent, useState } from 'react';
import { saveDraft, selectDraft } from '../../redux/chat/drafts';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectUserId } from '../../redux/session/slice';

const SAVE_AFTER_MS = 400;

/**
 * The send box's text. It reaches the store at each pause and on leaving, not at each key.
 * @param {string} matchId
 */
export function useDraft(matchId) {
  const dispatch = useAppDispatch();
  const [authorId] = useState(useAppSelector(selectUserId));
  const saved = useAppSelector((state) => selectDraft(state, matchId));
  const [text, setText] = useState(saved);
  const save = useEffectEvent(() => {
    if (text !== saved) dispatch(saveDraft(authorId, matchId, text));
  });

  useEffect(() => {
    const timer = setTimeout(() => save(), SAVE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [text]);
  useEffect(() => () => save(), []);

  return /** @type {const} */ ([text, setText]);
}
