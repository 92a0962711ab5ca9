import { roadKm } from '#domain/requests.js';
import { readAddress } from './address.js';
import { createNameMatcher } from './nameMatcher.js';

// On the scale of nameMatcher.js, where an exact name scores from 22 to 28.
const PIN_SCORE = 32;
const PIN_PREFIX_SCORE = 10;
const NEAR_PIN_BONUS = 10;
const STATE_BONUS = 5;
const INSIDE_LATER_TOWN_BONUS = 2.5;
const BONUS_PER_EXTRA_WORD = 2;
const PART_OF_ADDRESS_COST = 3;
const INCIDENTAL_COST = 12;
const FURTHEST_BEHIND_THE_BEST = 9;

const PIN_LENGTH = 6;
const PIN_BEING_TYPED = /^[1-9]\d{2,4}$/;

const NEAR_PIN_KM = 30;
const SAME_DISTRICT_KM = 90;
const MOST_LOOSE_PHRASES = 4;

function matchNames({ phrases }, matcher) {
  const scored = (phrase, matches) =>
    matches.map((match) => {
      const bonus = match.isExact ? (phrase.end - phrase.start - 1) * BONUS_PER_EXTRA_WORD : 0;
      const cost =
        (phrase.isWhole ? 0 : PART_OF_ADDRESS_COST) + (phrase.isIncidental ? INCIDENTAL_COST : 0);
      return { ...match, phrase, score: match.score + bonus - cost };
    });
  const loose = phrases.filter(
    ({ isWhole, isIncidental, start, end, spelling }) =>
      !isWhole && !isIncidental && end - start === 1 && spelling.length > 3,
  );
  return [
    ...phrases.flatMap((phrase) => scored(phrase, matcher.whole(phrase.spelling))),
    ...[...phrases.filter(({ isWhole }) => isWhole), ...loose.slice(-MOST_LOOSE_PHRASES)].flatMap(
      (phrase) => scored(phrase, matcher.loosely(phrase.spelling)),
    ),
  ];
}

/** Lets the parts of an address support each other: 'Chakan, Pune', 'Bilaspur HP', a name and its PIN. */
function weighInContext(matches, { state }, pinTown) {
  const named = matches.filter(({ isExact, phrase }) => isExact && !phrase.isIncidental);
  const isWithin = (km, a, b) => roadKm(a.place, b.place) <= km;
  for (const match of named) {
    const isInsideLaterTown = named.some(
      ({ town, phrase }) =>
        phrase.start >= match.phrase.end && isWithin(SAME_DISTRICT_KM, town, match.town),
    );
    if (isInsideLaterTown) match.score += INSIDE_LATER_TOWN_BONUS;
    if (pinTown && isWithin(NEAR_PIN_KM, pinTown, match.town)) match.score += NEAR_PIN_BONUS;
  }
  for (const match of matches) {
    if (match.town.place.state === state) match.score += STATE_BONUS;
  }
  return matches;
}

/** A function from a query to places, best first. */
export function createSearch(towns) {
  const matcher = createNameMatcher(towns);
  const townOfPin = new Map(towns.flatMap((town) => town.pins.map((pin) => [pin, town])));

  function townsOfPinsFrom(digits) {
    const span = 10 ** (PIN_LENGTH - digits.length);
    const pins = Array.from({ length: span }, (_, rest) => Number(digits) * span + rest);
    return pins.map((pin) => townOfPin.get(pin)).filter(Boolean);
  }

  // A PIN that is half typed, or newer than the data, offers the towns of its neighbours.
  function matchPin({ plain, pin }, pinTown) {
    if (pinTown) return [{ town: pinTown, score: PIN_SCORE }];
    const digits = pin?.slice(0, 4) ?? PIN_BEING_TYPED.exec(plain)?.[0];
    if (!digits) return [];
    return townsOfPinsFrom(digits).map((town) => ({ town, score: PIN_PREFIX_SCORE + town.weight }));
  }

  return (query) => {
    const address = readAddress(query);
    const pinTown = townOfPin.get(Number(address.pin));
    const matches = [
      ...weighInContext(matchNames(address, matcher), address, pinTown),
      ...matchPin(address, pinTown),
    ].sort((a, b) => b.score - a.score);
    const worthShowing = matches.filter(
      ({ score, isExact, phrase }) =>
        (isExact && !phrase.isIncidental) || score >= matches[0].score - FURTHEST_BEHIND_THE_BEST,
    );
    return [...new Set(worthShowing.map(({ town }) => town.place))];
  };
}
