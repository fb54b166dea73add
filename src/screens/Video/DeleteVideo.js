import { useState } from 'react';
import { videoStrings } from '../../common/strings/video';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { useAppDispatch } from '../../redux/hooks';
import { meChanged } from '../../redux/me/slice';
import { toastShown } from '../../redux/toasts/slice';
import { useDeleteVideoMutation } from '../../redux/video/videoApi';
import { toFailure } from '../../utils/network/errors';

export function DeleteVideo() {
  const dispatch = useAppDispatch();
  const [asking, setAsking] = useState(false);
  const [deleteVideo, { isLoading, error, reset }] = useDeleteVideoMutation();

  function close() {
    setAsking(false);
    reset();
  }

  async function confirm() {
    if ((await deleteVideo()).error) return;
    dispatch(meChanged({ video: null }));
    dispatch(toastShown(videoStrings.deleted, 'success'));
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        label={videoStrings.delete}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        destructive
        visible={asking}
        title={videoStrings.deleteTitle}
        message={videoStrings.deleteMessage}
        confirmLabel={videoStrings.deleteConfirm}
        busy={isLoading}
        error={error && toFailure(error).message}
        onConfirm={confirm}
        onCancel={close}
      />
    </>
  );
}
