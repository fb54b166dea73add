import { crashlytics, firebase } from '../../../jest/fakes';
import { reportError, setCrashUser, startCrashReports } from './crashReports';

test('reports carry the user id until sign-out', () => {
  startCrashReports();
  expect(crashlytics.started).toBe(true);
  setCrashUser('user-1');
  expect(crashlytics.userId).toBe('user-1');
  setCrashUser(null);
  expect(crashlytics.userId).toBe('');
});

test('a thrown value that is no Error is recorded without its content', () => {
  const error = new Error('Render failed');
  reportError(error);
  reportError('ada@example.com');
  expect(crashlytics.errors).toEqual([error, new Error('A string was thrown.')]);
});

test('without Firebase’s files nothing is recorded and nothing throws', () => {
  firebase.configured = false;
  startCrashReports();
  setCrashUser('user-1');
  reportError(new Error('Render failed'));
  expect(crashlytics).toMatchObject({ started: false, userId: '', errors: [] });
});
