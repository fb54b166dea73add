// `gift-dating serve`, but trusting the test's certificate chain in place of Apple's. No setting of
// the real command can do that.
import { appStore } from '../../server/adapters/appStore/index.js';
import { serve } from '../../server/main.js';

const { root, ...app } = JSON.parse(process.env.TEST_STORE);
const trust = { ...app, root: Buffer.from(root, 'base64'), checkRevocation: false };
await serve(process.env, { stores: { ios: appStore(trust, async function* noHistory() {}) } });
