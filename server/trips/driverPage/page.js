import { change, kept, report, send, sendPhoto, sendPosition, shown, start } from './state.js';
import { WORDS } from './words.js';

const DOUBLE_TAP = 500;
const DELAY_REASONS = ['traffic', 'breakdown', 'checkpost', 'queue', 'other'];

const say = (key, values) =>
  WORDS[kept.language][key].replace(/{(\w+)}/g, (_, name) => values[name]);
const townOf = ({ town, townHi }) => (kept.language === 'hi' && townHi) || town;

const DAY = { timeZone: 'Asia/Kolkata', day: 'numeric', month: 'long' };
const TIME = { timeZone: 'Asia/Kolkata', hour: '2-digit', minute: '2-digit', hourCycle: 'h23' };
const timeText = (time, parts) => new Date(time).toLocaleString(`${kept.language}-IN`, parts);

/** Strings among the children become text, never markup. */
function element(tag, properties, ...children) {
  const made = Object.assign(document.createElement(tag), properties);
  made.append(...children.flat().filter(Boolean));
  return made;
}

const line = (className, text) => element('p', { className }, text);

let tappedAt = -DOUBLE_TAP;

/** The second half of a double tap on "Loaded" would land on "On the way". */
function button(label, onTap, className = '') {
  function onclick({ timeStamp }) {
    if (timeStamp - tappedAt < DOUBLE_TAP) return;
    tappedAt = timeStamp;
    onTap();
  }
  return element('button', { className, onclick }, label);
}

// Outside what is drawn again, since the page may be redrawn while the camera is open.
const camera = element('input', { type: 'file', accept: 'image/*', hidden: true });
camera.onchange = () => sendPhoto(camera.files[0]).then(() => (camera.value = ''));

function delayCard() {
  return element(
    'section',
    {},
    element('h2', {}, say('whyDelayed')),
    DELAY_REASONS.map((reason) => button(say(reason), () => report('delayed', reason))),
    button(say('back'), () => change(shown, { isDelaying: false })),
  );
}

function receipt({ lastEvent, canUndo }) {
  const { id, status, at } = lastEvent;
  return element(
    'div',
    { className: 'row' },
    line('good', say('received', { what: say(status), time: timeText(at, TIME) })),
    canUndo && button(say('undo'), () => send(`trip-events/${id}/undo`, 'undo', {})),
  );
}

/** The next status is offered once the server has the last, since only it knows the trip's rules. */
function statusCard(trip) {
  const isWaiting = kept.unsent.some(({ path }) => path !== 'proof');
  const step = trip.nextStatuses.includes('loaded')
    ? say('loadAt', { town: townOf(trip.pickup) })
    : say('deliverTo', { town: townOf(trip.drop) });
  const tap = (status) =>
    status === 'delayed' ? change(shown, { isDelaying: true }) : report(status);
  const offer = (status, index) => button(say(status), () => tap(status), index ? '' : 'main');
  return element(
    'section',
    {},
    element('h2', {}, trip.isUnderWay ? step : say('delivered')),
    kept.unsent.map(({ what }) => line('amber', say('waiting', { what: say(what) }))),
    !isWaiting && trip.nextStatuses.map(offer),
    !isWaiting && trip.lastEvent && receipt(trip),
    trip.proofCount > 0 && line('good', say('proofsReceived', { count: trip.proofCount })),
    trip.canSendProof &&
      button(
        say(trip.proofCount > 0 ? 'sendAnother' : 'sendProof'),
        () => camera.click(),
        trip.isUnderWay || trip.proofCount > 0 ? '' : 'main',
      ),
  );
}

function positionCard() {
  const { isSharing } = kept;
  const { positionAt, hasNoPosition } = shown;
  function toggle() {
    change(kept, { isSharing: !isSharing });
    sendPosition();
  }
  let note = line('muted', say('shareHint'));
  if (isSharing && positionAt)
    note = line('good', say('positionSent', { time: timeText(positionAt, TIME) }));
  if (isSharing && hasNoPosition) note = line('amber', say('noPosition'));
  return element('section', {}, button(say(isSharing ? 'stopSharing' : 'share'), toggle), note);
}

function addressOf(when, name, place) {
  const { text, town } = place;
  const parts = [!text?.startsWith(name) && name, text !== town && text];
  return element(
    'div',
    {},
    line('muted', when),
    element('h2', {}, townOf(place)),
    line('', parts.filter(Boolean).join(', ')),
  );
}

function addressCard({ pickup, drop, loadDate, expectedDelivery, shipperName, consigneeName }) {
  const time = timeText(expectedDelivery, { ...DAY, ...TIME });
  return element(
    'section',
    {},
    addressOf(say('from', { day: timeText(loadDate, DAY) }), shipperName, pickup),
    addressOf(say('to', { time }), consigneeName, drop),
  );
}

function header(trip) {
  const language = kept.language === 'hi' ? 'en' : 'hi';
  const title = trip && [
    element('h1', {}, `${townOf(trip.pickup)} → ${townOf(trip.drop)}`),
    line('muted', `#${trip.number} · ${trip.truckNumber} · ${trip.driverName}`),
  ];
  const toOther = button(say('otherLanguage'), () => change(kept, { language }));
  return element(
    'header',
    {},
    element('div', {}, title),
    Object.assign(toOther, { lang: language }),
  );
}

function draw() {
  const { trip, language } = kept;
  const { problem, isDelaying } = shown;
  document.documentElement.lang = language;
  const tone = problem === 'unreachable' ? 'amber' : 'red';
  const page = element(
    'main',
    {},
    header(trip),
    problem && element('p', { className: tone, role: 'alert' }, say(problem)),
    !trip && !problem && line('muted', say('loading')),
    trip && [
      isDelaying ? delayCard() : statusCard(trip),
      trip.isUnderWay && positionCard(),
      addressCard(trip),
    ],
  );
  document.querySelector('main').replaceWith(page);
}

/** Letters that a browser lacks are all drawn as the same box. */
function lacksHindi() {
  const pen = document.createElement('canvas').getContext('2d');
  return pen.measureText('र').width === pen.measureText('औ').width;
}

document.body.classList.toggle('lacks-hindi', lacksHindi());
document.body.append(camera);
start(draw);
// The next job's link differs only after the #, which loads no new page.
addEventListener('hashchange', () => location.reload());
