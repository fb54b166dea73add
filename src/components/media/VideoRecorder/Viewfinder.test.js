import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { camera, permissions } from '../../../../jest/fakes';
import { Viewfinder } from './Viewfinder';

const VERSIONS = { android: [32, 33], ios: ['18.0'] };

test.each(VERSIONS[Platform.OS])(
  'on version %s the front preview is a mirror, and no recording is mirrored',
  (version) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
    permissions.set('camera', 'granted');
    for (const facing of ['front', 'back']) {
      render(<Viewfinder active facing={facing} withSound={false} onStatus={() => {}} />);
      expect(camera.mirrored).toEqual({ preview: facing === 'front', recording: false });
    }
  },
);
