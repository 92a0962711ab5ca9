import { test } from 'node:test';

import { seedDemo } from '../server/demo/index.js';
import { startApp } from './support/app.js';

const demo = await startApp({ demo: true });
const withoutSms = await startApp({ env: { OTP_SENDER_URL: undefined } });

test('the demo signs in to a sample account with one tap', async () => {
  await seedDemo(demo.server, { busyDay: false });
  const phone = await demo.open('/more');
  await phone.see('the code is always 123456');
  await phone.tap(/Staff without price access/);
  await phone.see('Sign out my other phones');
  await phone.see('Staff without price access');
});

test('a server with no SMS gateway says where the code is', async () => {
  const phone = await withoutSms.open('/');
  await phone.see("the code prints in the server's terminal");
});
