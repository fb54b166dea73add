import { useState } from 'react';
import { videoStrings } from '../../common/strings/video';
import { IconButton } from '../../components/buttons/IconButton';
import { useAppDispatch } from '../../redux/hooks';
import { meChanged } from '../../redux/me/slice';
import { useDeleteVideoMutation } from '../../redux/video/videoApi';
import { RequestDialog } from '../shared/RequestDialog';

export function DeleteVideo() {
  const dispatch = useAppDispatch();
  const [asking, setAsking] = useState(false);
  const [deleteVideo] = useDeleteVideoMutation();

  return (
    <>
      <IconButton
        icon="trash-outline"
        label={videoStrings.delete}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <RequestDialog
          destructive
          title={videoStrings.deleteTitle}
          message={videoStrings.deleteMessage}
          confirmLabel={videoStrings.deleteConfirm}
          request={deleteVideo}
          doneMessage={videoStrings.deleted}
          onDone={() => dispatch(meChanged({ video: null }))}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
