import assert from 'node:assert/strict';
import { test } from 'node:test';

import { seedDemo, signInAs } from '../server/demo/index.js';
import { DEMO_CODE } from '../server/accounts/signInCodes.js';
import { startApp } from './support/app.js';
import { inspect } from './support/inspection/inspect.js';
import { tour } from './support/inspection/tour.js';
import { linkTo } from './support/linkTo.js';
import { registeredScreens } from './support/registeredScreens.js';
import { SIGN_IN_WORDS } from './support/signIn.js';

const { server, open } = await startApp({ demo: true });
const requests = await seedDemo(server);
const people = {};
for (const who of ['transporter', 'director', 'staffWithPrices', 'staff', 'dispatcher']) {
  people[who] = await signInAs(server, who);
}
await people.director.put('/month-sheet', { choice: 'carry' });
requests.trucksWanted = (
  await people.director.post('/requests', {
    ...(await people.director.get(`/requests/${requests.open}`)),
    truckCount: 12,
    publish: true,
  })
).id;

const PHONE = { width: 360, height: 640 };
const DESKTOP = { width: 1280, height: 800 };
// Any two of language, theme and width meet on every screen. A theme moves no text and a width
// changes no colour, so the four other combinations would only double the time.
const LOOKS = {
  en: [
    ['light', PHONE],
    ['dark', DESKTOP],
  ],
  hi: [
    ['dark', PHONE],
    ['light', DESKTOP],
  ],
};

const ID_FOR_SCREEN = {
  Console: requests.liveAuction,
  EditRequest: requests.draft,
  Track: requests.inTransit,
  Transporter: people.transporter.user.companyId,
  Route: requests.settled,
  ShipperMoney: people.director.user.companyId,
  Bill: (await people.director.get('/bills')).items[0].id,
  Transfer: (await people.director.get('/transfers')).items[0].id,
};

// Screens that first ask whom they are for, once that is chosen.
const CHOSEN = {
  transporter: [{ name: 'NewBill, loads', link: `/new-bill/${ID_FOR_SCREEN.ShipperMoney}` }],
  director: [{ name: 'NewTransfer, loads', link: `/new-transfer/${ID_FOR_SCREEN.Transporter}` }],
};

// The buttons that open the main sheets and dialogs: the screen, then the name in each language.
const SHEETS = {
  transporter: [
    ['Request open', /More$/, /और देखें$/],
    ['Request open', "Can't do", 'मना करें'],
    ['Request quoted', 'Withdraw', 'वापस लें'],
    ['Request liveAuction', 'Other amount', 'दूसरी रकम'],
    ['Request liveAuction', 'Auto-bid', 'ऑटो-बोली'],
    ['Request inTransit', 'Add a paper', 'कागज़ जोड़ें'],
    ['Request inTransit', /LR \(bilty\) · No/, /बिल्टी · नं/],
    ['Request inTransit', 'Change truck or driver', 'गाड़ी या ड्राइवर बदलें'],
    ['Request inTransit', 'Delayed', 'लेट है'],
    ['Request inTransit', 'Add your cost', 'खर्च लिखें'],
    ['Fleet', 'Add a truck', 'गाड़ी जोड़ें'],
    ['Fleet', 'Import trucks from a file', 'फ़ाइल से गाड़ियाँ लाएँ'],
    ['Colleagues', 'Invite a colleague', 'साथी को न्योता दें'],
    ['Profile', 'Change my mobile number', 'मेरा मोबाइल नंबर बदलें'],
    ['Money', 'Statement', 'स्टेटमेंट'],
    ['ShipperMoney', 'Remind', 'याद दिलाएँ'],
    ['Request delivered', 'Claim extra', 'क्लेम करें'],
  ],
  dispatcher: [['Profile', 'Close my account', 'मेरा खाता बंद करें']],
  director: [
    ['Request closed', /^Set aside the quote/, /की बोली हटाएँ$/],
    ['Request closed', /^Offer less to/, /का ऑफ़र दें$/],
    ['Request closed', /^Award to/, /^Sample.* को काम दें$/],
    ['Request severalTrucks', 'Award 5 trucks', '5 गाड़ियों का काम दें'],
    ['Request open', 'More actions', 'और विकल्प'],
    ['Request overdue', 'Record payment', 'पेमेंट दर्ज करें'],
    ['Request delivered', 'Answer', 'जवाब दें'],
    ['Request delivered', 'Record refund', 'लौटी रकम दर्ज करें'],
    ['Masters', 'Merge', 'एक करें'],
    ['Masters', 'Import from Excel or CSV', 'एक्सेल फ़ाइल से लिस्ट लाएँ'],
  ],
};

// A transporter gets no draft, and a shipper none of another's requests. One is tried all the same.
const DENIED = {
  transporter: ['draft'],
  dispatcher: ['draft'],
  shipper: ['owedBySecondShipper', 'withdrawn', 'toDispatch', 'quoted'],
};

/** Every screen that this person may open, with a request in each state, and then the sheets. */
function stopsOf(who, language) {
  const denied = DENIED[who] ?? DENIED.shipper;
  const screens = registeredScreens(people[who].user).flatMap(({ name, path }) => {
    if (name !== 'Request') return [{ name, link: linkTo(path, ID_FOR_SCREEN[name]) }];
    return Object.entries(requests)
      .filter(([state]) => !denied.slice(1).includes(state))
      .map(([state, id]) => ({
        name: `${name} ${state}`,
        link: linkTo(path, id),
        isRefused: state === denied[0],
      }));
  });
  const sheets = (SHEETS[who] ?? []).map(([screen, en, hi]) => ({
    name: `${screen}, ${en}`,
    link: screens.find(({ name }) => name === screen).link,
    opens: { en, hi }[language],
  }));
  return [...screens, ...(CHOSEN[who] ?? []), ...sheets];
}

async function inBothLanguages(faultsIn) {
  assert.deepEqual((await Promise.all(['en', 'hi'].map(faultsIn))).flat(), []);
}

for (const [who, as] of Object.entries(people)) {
  test(`every screen of the ${who} is whole in both languages, themes and widths`, () =>
    inBothLanguages(async (language) =>
      tour(
        await open('/', { as, language }),
        { title: who, language, looks: LOOKS[language] },
        stopsOf(who, language),
      ),
    ));
}

test("the transporter's screens are whole in Hindi at twice the text size", async () => {
  const phone = await open('/', { as: people.transporter, language: 'hi' });
  await phone.setTextSize(2);
  const stops = stopsOf('transporter', 'hi');
  assert.deepEqual(
    await tour(
      phone,
      { title: 'large text', language: 'hi', looks: [['light', PHONE]], withAxe: false },
      stops,
    ),
    [],
  );
  await phone.page.goto('/linked-data');
  const size = await phone.text('पद').evaluate((label) => getComputedStyle(label).fontSize);
  assert.equal(size, '28px');
});

test('the screens before sign-in are whole', () =>
  inBothLanguages(async (language) => {
    const phone = await open('/', { language });
    const words = SIGN_IN_WORDS[language];
    const number = { en: '9000000901', hi: '9000000902' }[language];
    async function sendCode() {
      await phone.type(words.phone, number);
      await phone.tap(words.sendCode);
      await phone.field(words.code).waitFor();
    }
    async function enterCode() {
      await phone.type(words.code, DEMO_CODE);
      await phone.control(words.invited).waitFor();
    }
    return tour(phone, { title: 'signed out', language, looks: LOOKS[language] }, [
      { name: 'Phone' },
      { name: 'Code', act: sendCode },
      { name: 'NewAccount', act: enterCode, isRefused: true },
      { name: 'NewAccount, invited', act: () => phone.tap(words.invited) },
    ]);
  }));

test('the language pick is whole, and speaks both languages', async () => {
  const { faults } = await inspect(await open('/', { language: null }), 'en');
  assert.deepEqual(
    [...new Set((await faults()).map((fault) => fault.split(':')[0]))],
    ['untranslated'],
  );
});
