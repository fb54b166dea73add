import { useEffect } from 'react';
import { controls } from './support';

/** `open` is the picker on screen, with the props it was given, or null. */
export const datePicker = controls(() => ({ open: null }), {
  choose: (date) => openPicker().onConfirm(date),
  cancel: () => openPicker().onCancel(),
});

function openPicker() {
  if (!datePicker.open) throw new Error('No date picker is open.');
  return datePicker.open;
}

export function Modal({ isVisible, ...props }) {
  useEffect(() => {
    if (!isVisible) return;
    datePicker.open = props;
    return datePicker.reset;
  });
  return null;
}

export function Inline({ onChange, ...props }) {
  return (
    <Modal
      {...props}
      isVisible
      onConfirm={(date) => onChange({ type: 'set' }, date)}
      onCancel={() => onChange({ type: 'dismissed' })}
    />
  );
}
