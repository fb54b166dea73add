// Videos on the fake phone: from its gallery, or from its camera.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { screen, waitFor } from '@testing-library/react-native';
import { camera } from './fakes';
import { fileOnPhone } from './files';
import { press } from './user';

/** A real MP4 on the phone, in the shape that `gallery.willPick` takes. */
export function sampleVideo(seconds = 1) {
  const { path } = fileOnPhone(`${seconds}.mp4`, '');
  const pattern = `-y -v error -f lavfi -i testsrc=size=64x48:rate=5 -t ${seconds} -pix_fmt yuv420p`;
  execFileSync('ffmpeg', [...pattern.split(' '), path]);
  return { path, duration: seconds * 1000, bytes: readFileSync(path) };
}

/** Presses the shutter of an open camera, and waits out the countdown. */
export async function startFilming() {
  camera.path = sampleVideo().path;
  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Start recording' })).toBeEnabled(),
  );
  await press('Start recording');
  await waitFor(() => expect(camera.take).not.toBeNull());
}
