import { resume } from './steps';

const HOUR = 3_600_000;
const values = {
  displayName: 'Noor',
  birthDate: '1994-05-17',
  gender: 'woman',
  seekingGenders: ['man'],
  bio: '',
  photos: [{ path: 'photos/one', uploadedAt: 0 }],
  causeIds: ['oceans'],
  place: null,
};

test('a recent draft resumes where it was left', () => {
  expect(resume({ step: 4, values }, 22 * HOUR)).toMatchObject({
    step: 4,
    values,
    photosExpired: false,
  });
});

test('a draft whose uploads may be gone resumes at the photos, and keeps the rest', () => {
  expect(resume({ step: 4, values }, 23 * HOUR)).toMatchObject({
    step: 2,
    values: { ...values, photos: [] },
    photosExpired: true,
  });
});

test('a draft from an earlier release gains the newer fields, unanswered', () => {
  expect(resume({ step: 4, values }, 0).values).toMatchObject({
    lookingFor: null,
    causeNotes: { oceans: '' },
    consent: false,
  });
});
