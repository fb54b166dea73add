import { fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { OnlineContext } from '../feedback/OfflineBanner';
import { Photo } from './Photo';

const photo = (online) => (
  <OnlineContext value={online}>
    <Photo url="/api/media/one.jpg" />
  </OnlineContext>
);

test('a photo that failed offline is asked for again with the connection', () => {
  render(photo(false));
  fireEvent(screen.UNSAFE_getByType(Image), 'error');
  expect(screen.UNSAFE_queryByType(Image)).toBeNull();

  screen.rerender(photo(true));
  expect(screen.UNSAFE_getByType(Image).props.source.uri).toMatch(/one\.jpg$/);
});
