import { act, screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { startOfHour } from 'date-fns/startOfHour';
import { Share } from 'react-native';
import { launchApp } from '../../../jest/app';
import { datePicker, shareSheet } from '../../../jest/fakes';
import { createMember, matchMembers } from '../../../jest/members';
import { setUpServer } from '../../../jest/server';
import { openTab, press, sees, type } from '../../../jest/user';

setUpServer();

test('a date is picked, agreed live, and goes to the calendar and to a friend', async () => {
  const [me, them] = [await createMember(), await createMember({ displayName: 'Noor' })];
  const date = `/matches/${(await matchMembers(them, me)).id}/date`;
  await launchApp({ as: me });
  await openTab('Matches');
  await press(/^Noor,/);
  await press('Plan a date');

  const startsAt = startOfHour(addDays(new Date(), 2));
  await type('Where', 'The boathouse');
  await press('When');
  expect(datePicker.open).toMatchObject({ mode: 'datetime', minimumDate: expect.any(Date) });
  act(() => datePicker.choose(startsAt));
  await press('Propose this date');
  await sees(/Waiting for .?Noor.? to answer/);
  expect(screen.queryByText('Leave without proposing?')).not.toBeOnTheScreen();

  expect((await them.call('POST', `${date}/accept`)).startsAt).toBe(startsAt.toISOString());
  await press('It’s a date');
  await press('Add to calendar');
  await waitFor(() => expect(shareSheet.files[0]?.text).toContain('LOCATION:The boathouse'));
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await press('Share with a friend');
  expect(share.mock.calls[0][0].message).toMatch(/Who: .?Noor.*\nWhere: .?The boathouse/);
});

test('a place that asks for money is warned of on both sides, and can be reported', async () => {
  const [me, them] = [await createMember(), await createMember({ displayName: 'Noor' })];
  const date = `/matches/${(await matchMembers(them, me)).id}/date`;
  const startsAt = addDays(new Date(), 2).toISOString();
  await them.call('PUT', date, { place: 'Send me money by Western Union first', startsAt });
  await launchApp({ as: me });
  await openTab('Matches');
  await press(/^Noor,/);
  await sees(/^Never send money/);
  expect(screen.getByRole('button', { name: 'Report this place' })).toBeOnTheScreen();

  await press(/proposed a date/);
  await press('Propose another');
  expect(await screen.findByLabelText('Where')).toHaveDisplayValue('');
  await type('Where', 'Send me gift cards and I will come');
  await press('Propose this date');
  await sees('Are you sure?');
  await press('Send anyway');
  await sees(/Waiting for .?Noor.? to answer/);
  expect(screen.queryByText(/^Never send money/)).not.toBeOnTheScreen();
});

test('a sexual demand as the place is folded, with no warning about money', async () => {
  const [me, them] = [await createMember(), await createMember({ displayName: 'Noor' })];
  const date = `/matches/${(await matchMembers(them, me)).id}/date`;
  const startsAt = addDays(new Date(), 2).toISOString();
  await them.call('PUT', date, { place: 'Send nudes first', startsAt });
  await launchApp({ as: me });
  await openTab('Matches');
  await press(/^Noor,/);
  await sees('Tap to show the place');
  expect(screen.queryByText(/nudes|Never send money/)).not.toBeOnTheScreen();
});
