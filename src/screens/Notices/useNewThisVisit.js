import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectIsPresent } from '../../redux/notices/attentionSlice';
import { noticesShown, selectUnseen } from '../../redux/notices/slice';
import { toastDismissed } from '../../redux/toasts/slice';

/** Marks the listed notices as seen, and gives the ids of those that were not before. */
export function useNewThisVisit() {
  const dispatch = useAppDispatch();
  const unseen = useAppSelector(selectUnseen);
  const isFocused = useIsFocused();
  const isInView = useAppSelector(selectIsPresent) && isFocused;
  const [newIds, setNewIds] = useState(/** @type {string[]} */ ([]));

  const added = unseen.map(({ id }) => id).filter((id) => !newIds.includes(id));
  if (added.length) setNewIds([...newIds, ...added]);

  // A toast that pointed here would cover the first row.
  useEffect(() => void dispatch(toastDismissed()), [dispatch]);
  useEffect(() => {
    if (isInView && unseen.length) dispatch(noticesShown(unseen.map(({ id }) => id)));
  }, [dispatch, isInView, unseen]);

  return newIds;
}
