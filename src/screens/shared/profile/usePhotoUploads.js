import { nanoid } from '@reduxjs/toolkit';
import { useEffect, useState } from 'react';
import { MAX_PHOTO_BYTES, PHOTO_COUNT } from '../../../common/rules';
import { profileStrings } from '../../../common/strings/profile';
import { useAppDispatch } from '../../../redux/hooks';
import { uploadPhoto } from '../../../redux/profile/profileApi';
import { reportError } from '../../../utils/device/crashReports';
import { pickPhotos } from '../../../utils/device/mediaPicker';
import { isTemporary, toFailure } from '../../../utils/network/errors';

/** @import { LocalFile } from '../../../utils/device/localFile' */

const strings = profileStrings.photos;

/** @typedef {{ id: string, file: LocalFile, progress: number, failure?: string }} Upload */
/** @typedef {ReturnType<typeof usePhotoUploads>} PhotoUploads */

/** @param {LocalFile} file */
const isTooLarge = ({ size = 0 }) => size > MAX_PHOTO_BYTES;

/**
 * Photos on their way into the form. They go up one at a time, so they arrive in the order picked.
 * @param {import('../../../common/forms/profile').ProfileForm} form
 */
export function usePhotoUploads({ getValues, setValue }) {
  const dispatch = useAppDispatch();
  const [uploads, setUploads] = useState(/** @type {Upload[]} */ ([]));
  const [problems, setProblems] = useState(/** @type {string[]} */ ([]));
  const [denied, setDenied] = useState(false);
  const { id: activeId, file: activeFile } = uploads.find(({ failure }) => !failure) ?? {};

  useEffect(() => {
    if (!activeId || !activeFile) return undefined;
    const cancel = new AbortController();
    const onProgress = (/** @type {number} */ progress) =>
      setUploads(changed(activeId, { progress }));

    dispatch(uploadPhoto({ file: activeFile, onProgress, signal: cancel.signal })).then(
      (photo) => {
        setUploads(without(activeId));
        setValue('photos', [...getValues('photos'), { ...photo, uploadedAt: Date.now() }]);
      },
      (error) => {
        if (cancel.signal.aborted) return;
        const failure = strings.problem(activeFile.name, toFailure(error).message);
        if (isTemporary(error)) return setUploads(changed(activeId, { failure }));
        setUploads(without(activeId));
        setProblems((earlier) => [...earlier, failure]);
      },
    );
    return () => cancel.abort();
  }, [activeId, activeFile, dispatch, getValues, setValue]);

  async function pick() {
    const room = PHOTO_COUNT.max - getValues('photos').length - uploads.length;
    const picked = await pickPhotos(room).catch(reportError);
    if (!picked) return setProblems([strings.unreadable]);
    setDenied(picked.status === 'denied');
    if (picked.status !== 'picked') return;

    const { photos, leftOut } = picked;
    setProblems([
      ...photos.filter(isTooLarge).map(({ name }) => strings.problem(name, strings.tooLarge)),
      ...(leftOut > 0 ? [strings.leftOut(leftOut)] : []),
    ]);
    const added = photos
      .filter((file) => !isTooLarge(file))
      .map((file) => ({ id: nanoid(), file, progress: 0 }));
    setUploads((earlier) => [...earlier, ...added]);
  }

  const waitingFor = activeId ? strings.stillUploading : strings.unfinished;
  return {
    uploads,
    denied,
    problems: [...problems, ...uploads.flatMap(({ failure }) => failure ?? [])],
    /** Why the form cannot go on yet, if it cannot. */
    uploadBlocker: uploads.length > 0 ? waitingFor : undefined,
    pick,
    discard: (/** @type {Upload} */ { id }) => setUploads(without(id)),
    // To the end of the queue, so that it does not interrupt the upload under way.
    retry: (/** @type {Upload} */ { id, file }) =>
      setUploads((all) => [...without(id)(all), { id, file, progress: 0 }]),
  };
}

/** @type {(id: string, changes: Partial<Upload>) => (uploads: Upload[]) => Upload[]} */
const changed = (id, changes) => (uploads) =>
  uploads.map((upload) => (upload.id === id ? { ...upload, ...changes } : upload));

/** @type {(id: string) => (uploads: Upload[]) => Upload[]} */
const without = (id) => (uploads) => uploads.filter((upload) => upload.id !== id);
