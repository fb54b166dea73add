// `gift-dating serve`, but trusting the test's certificate chain in place of Apple's, and sending
// pushes to a stand-in. No setting of the real command can do either.
import { appStore } from '../../server/adapters/appStore/index.js';
import { fcmPush } from '../../server/adapters/push.js';
import { serve } from '../../server/main.js';

const { root, ...app } = JSON.parse(process.env.TEST_STORE);
const trust = { ...app, root: Buffer.from(root, 'base64'), checkRevocation: false };
const baseUrl = process.env.TEST_FCM_URL;
await serve(process.env, {
  stores: { ios: appStore(trust, async function* noHistory() {}) },
  push: baseUrl && fcmPush({ projectId: 'example', accessToken: async () => 'access', baseUrl }),
});
