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

test('a deferred photo shows its placeholder, and then loads in the size that it needs', () => {
  const onSettled = jest.fn();
  const props = {
    url: '/api/media/photos/1/card.jpg?signature=a',
    placeholder: '3PcNNYSFeXh/d3eld0iHZoZgVwh2',
    width: 200,
    onSettled,
  };
  const uris = () => screen.UNSAFE_getAllByType(Image).map((image) => image.props.source.uri);
  render(<Photo {...props} deferred />);
  expect(uris()).toEqual([expect.stringMatching(/^data:image\/png/)]);

  screen.rerender(<Photo {...props} />);
  expect(uris()[1]).toMatch(/signature=a&width=720$/);
  fireEvent(screen.UNSAFE_getAllByType(Image)[1], 'loadEnd');
  expect(onSettled).toHaveBeenCalledTimes(1);
});
