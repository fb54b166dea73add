import { screen } from '@testing-library/react-native';
import { launchApp } from '../../../../jest/app';
import { createMember } from '../../../../jest/members';
import { setUpServer } from '../../../../jest/server';
import { openTab, press, sees, type } from '../../../../jest/user';

setUpServer();

test('a place at sea has a label, a postcode gets a hint, and a whole address finds its city', async () => {
  await launchApp({ as: await createMember({ lat: 30, lng: -40 }) });
  await openTab('My Profile');
  await press(/Edit profile/i);
  await sees('Your current location');

  await press('Choose a city');
  await type('City name', '78701');
  await sees(/can’t search by postcode/);
  for (const [typed, found] of [
    ['Istanbul, Turkey', /^Istanbul, Istanbul/],
    ['Berlin, Deutschland', /^Berlin, .*Germany/],
    ['Reading, Berkshire', /^Reading, England/],
    ['Montreal QC', /^Montréal, Quebec/],
    ['Ft Worth', /^Fort Worth, Texas/],
    ['Austin, TX 78701', /^Austin, Texas/],
  ]) {
    await type('City name', typed);
    expect(await screen.findAllByLabelText(found)).not.toHaveLength(0);
  }
  await press(/^Austin, Texas/);
  await sees('Austin, Texas, United States');
});
