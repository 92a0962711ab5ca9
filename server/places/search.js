import { roadKm } from '#domain/requests.js';
import { readAddress } from './address.js';
import { createNameMatcher } from './nameMatcher.js';

// On the scale of nameMatcher.js, where an exact name scores from 22 to 28.
const PIN_SCORE = 32;
const PIN_PREFIX_SCORE = 10;
const NEAR_PIN_BONUS = 10;
const TYPED_OVER_PIN_BONUS = 14;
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
// Raipur leads its small namesakes by more than this, and Aurangabad does not lead Bihar's.
const LEAD_BEYOND_DOUBT = 2;
const PIN_AGREES_KM = 150;

function matchNames({ phrases }, matcher, exactly) {
  // 'Abu Road' is a town, but 'Nagpur Road' only sounds like one.
  const scored = (phrase, matches) =>
    matches
      .filter(({ isExact }) => isExact || !phrase.isRoad)
      .map((match) => {
        const bonus = match.isExact ? (phrase.end - phrase.start - 1) * BONUS_PER_EXTRA_WORD : 0;
        const cost =
          (phrase.isWhole ? 0 : PART_OF_ADDRESS_COST) + (phrase.isIncidental ? INCIDENTAL_COST : 0);
        return { ...match, phrase, score: match.score + bonus - cost };
      });
  if (exactly) return phrases.flatMap((phrase) => scored(phrase, matcher.spelt(phrase.spelling)));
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

const isNamed = ({ isExact, phrase }) => isExact && !phrase.isIncidental;
const isWithin = (km, a, b) => roadKm(a.place, b.place) <= km;

/** Lets the parts of an address support each other: 'Chakan, Pune', 'Bilaspur HP', a name and its PIN. */
function weighInContext(matches, { state }, pinTown) {
  const named = matches.filter(isNamed);
  for (const match of named) {
    const isInsideLaterTown = named.some(
      ({ town, phrase }) =>
        phrase.start >= match.phrase.end && isWithin(SAME_DISTRICT_KM, town, match.town),
    );
    if (isInsideLaterTown) match.score += INSIDE_LATER_TOWN_BONUS;
    if (!pinTown) continue;
    if (isWithin(NEAR_PIN_KM, pinTown, match.town)) match.score += NEAR_PIN_BONUS;
    // A PIN's town is a guess, so it yields to the town that ends the address.
    const isLikely = match.town.place.nameHi || isWithin(PIN_AGREES_KM, pinTown, match.town);
    const isOutbid = named.some(({ town }) => town === pinTown) && match.town !== pinTown;
    if (match.phrase.isLast && isLikely && !isOutbid) match.score += TYPED_OVER_PIN_BONUS;
  }
  for (const match of matches) {
    if (match.town.place.state === state) match.score += STATE_BONUS;
  }
  return matches;
}

/** The best match, if the address names it and neither a namesake nor the PIN puts it in doubt. */
function certainAmong([best, ...others], { state }, pinTown) {
  if (!best || !isNamed(best)) return undefined;
  // Every city has an 'Ashok Nagar', and a rare spelling within an address may be any word.
  const needsPin = best.phrase.isQuarter || !(best.isUsual || best.phrase.isLast);
  if (needsPin && !pinTown) return undefined;
  const isRival = ({ town, score }) =>
    best.score - score < LEAD_BEYOND_DOUBT && !isWithin(SAME_DISTRICT_KM, town, best.town);
  const isContradicted =
    (pinTown && !isWithin(PIN_AGREES_KM, pinTown, best.town)) ||
    (state && state !== best.town.place.state);
  return isContradicted || others.filter(isNamed).some(isRival) ? undefined : best.town.place;
}

/**
 * A function from a query to `{ places, certain, named, ofPin }`: the towns that it may mean, best
 * first; the one that can be taken without asking; those spelt out in it; and its PIN's. With
 * `exactly` it makes no guess at a misspelling, which is many times quicker.
 */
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

  return (query, { exactly = false } = {}) => {
    const address = readAddress(query);
    const pinTown = townOfPin.get(Number(address.pin));
    const matches = [
      ...weighInContext(matchNames(address, matcher, exactly), address, pinTown),
      ...matchPin(address, pinTown),
    ].sort((a, b) => b.score - a.score);
    const placesOf = (some) => [...new Set(some.map(({ town }) => town.place))];
    const isClose = ({ score }) => score >= matches[0].score - FURTHEST_BEHIND_THE_BEST;
    return {
      places: placesOf(
        matches.filter((match) => isNamed(match) || match.town === pinTown || isClose(match)),
      ),
      certain: certainAmong(matches, address, pinTown),
      named: placesOf(matches.filter(isNamed)),
      ofPin: pinTown?.place,
    };
  };
}
