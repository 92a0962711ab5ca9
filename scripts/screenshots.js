// Takes the README's pictures from the demo's sample data, in Chromium at a small phone's size.
import { chromium } from 'playwright-core';

import { inspect } from '../e2e/support/inspection/inspect.js';
import { newPhone } from '../e2e/support/phone.js';
import { storageFor } from '../e2e/support/profile.js';
import { exitOnStartupError } from '../server/config/startupError.js';
import { seedDemo, signInAs } from '../server/demo/index.js';
import { startTestServer } from '../server/test/support/server.js';
import { launchOptions } from './lib/chromium.js';
import { fail, inProject } from './lib/project.js';

const scrollTo = (words) => (phone) =>
  phone
    .text(words)
    .first()
    .evaluate((heading) => {
      heading.style.scrollMarginTop = '28px';
      heading.scrollIntoView();
    });

const picturesOf = (requests) => [
  { name: 'jobs', who: 'transporter', language: 'hi', link: '/jobs' },
  {
    name: 'invitation',
    who: 'transporter',
    link: `/requests/${requests.open}`,
    arrange: (phone) => phone.type('Your price', '58,500'),
  },
  { name: 'auction', who: 'transporter', theme: 'dark', link: `/requests/${requests.liveAuction}` },
  { name: 'earnings', who: 'transporter', link: '/earnings' },
  {
    name: 'award',
    who: 'director',
    link: `/requests/${requests.inTransit}`,
    arrange: scrollTo(/^Quotes$/),
  },
];

const launch = async () => chromium.launch(launchOptions());
const browser = await launch().catch(exitOnStartupError);
const server = await startTestServer({ demo: true });
const requests = await seedDemo(server);
const people = {
  transporter: await signInAs(server, 'transporter'),
  director: await signInAs(server, 'director'),
};
await people.director.put('/month-sheet', { choice: 'carry' });

const faults = [];
for (const { name, who, language = 'en', theme = 'light', link, arrange } of picturesOf(requests)) {
  const stored = storageFor({ as: people[who], language, theme });
  const phone = await newPhone(browser, server.url, stored, { deviceScaleFactor: 1.5 });
  await phone.page.goto(link);
  const inspector = await inspect(phone, language);
  await phone.untilLive();
  await arrange?.(phone);
  faults.push(...(await inspector.faults()), ...phone.faults);
  await phone.page.screenshot({ path: inProject(`docs/screenshots/${name}.png`) });
  await phone.context.close();
  console.log(`docs/screenshots/${name}.png`);
}
await browser.close();
await server.close();
if (faults.length > 0) fail(faults.join('\n'));
