import { LIMITS } from '#domain/limits.js';
import { isWantedTogether } from '#domain/lots.js';
import { formatAmount, formatRate, formatRupees, groupDigits, isPositive } from '#domain/money.js';
import { townIn } from '#domain/place.js';
import { simplify } from '#domain/typed/plain.js';
import { i18n, SENTENCES } from '../locales';

/** '10,000 kg' */
export const formatKg = (kg) => i18n.t('common.units.kg', { value: groupDigits(kg) });

/** '9.25 t', never rounded, or '800 kg'. */
export const formatWeight = (kg) =>
  kg < 1000 ? formatKg(kg) : i18n.t('common.units.tonnes', { value: groupDigits(kg / 1000) });

/** '1,480 km' */
export const formatDistance = (km) =>
  i18n.t('common.units.km', { value: groupDigits(Math.round(km)) });

/** '₹5.00/kg' */
export const formatPerKg = (rate) => i18n.t('common.units.perKg', { value: formatRate(rate) });

/** '₹1,565/tonne' */
export const formatPerTonne = (rate) =>
  i18n.t('common.units.perTonne', { value: formatAmount(rate) });

/** A price's rate: per tonne if it was quoted so, or else per kg. */
export const formatRateOf = ({ basis, ratePerTonne, ratePerKg }) =>
  basis === 'tonne' ? formatPerTonne(ratePerTonne) : formatPerKg(ratePerKg);

/** A list's `count`: '240', or '1,000+' where the server stopped counting. */
export const formatCount = (count) =>
  `${groupDigits(count)}${count === LIMITS.countCap ? '+' : ''}`;

const LARGE_UNITS = [
  ['crore', 1e7],
  ['lakh', 1e5],
  ['thousand', 1e3],
];

/** '₹1.2L': rounded, for a chart's narrow columns only. */
export function formatShortRupees(amount) {
  // The unit follows the rounded figure: ₹99,990 is ₹1L, and not ₹100k.
  const rounded = Number(Number(amount).toPrecision(3));
  const large = LARGE_UNITS.find(([, size]) => rounded >= size);
  if (!large) return formatRupees(Math.round(amount));
  const [unit, size] = large;
  return i18n.t(`common.units.${unit}`, { value: Number((amount / size).toFixed(1)) });
}

// '32FT Container' from an office's sheet is the same type as '32 ft container'.
const plainType = (type) => simplify(type).replace(/[ .-]/g, '');

const USUAL_TRUCK_TYPES = new Map(
  Object.values(SENTENCES).flatMap(({ load }) =>
    load.truckTypes.map((type, index) => [plainType(type), index]),
  ),
);

/** A truck type is free text. The usual ones are shown in the reader's language, whoever chose them. */
export function formatTruckType(type) {
  const usual = SENTENCES[i18n.language].load.truckTypes;
  return usual[USUAL_TRUCK_TYPES.get(plainType(type ?? ''))] ?? type;
}

/** '10 t · 22 ft open · Cotton yarn'. A draft may lack any of them. */
export function formatLoad(request) {
  const { weightKg, truckType, productName, truckCount: total } = request;
  const weight = weightKg && formatWeight(weightKg);
  const isSeveral = weight && isWantedTogether(request);
  return dotted(
    isSeveral ? i18n.t('load.trucksOf', { total, weight }) : weight,
    formatTruckType(truckType),
    productName,
  );
}

export const formatTown = (place) => townIn(i18n.language, place);

export const townWithState = (place) =>
  `${formatTown(place)}, ${(i18n.language === 'hi' && place.stateHi) || place.state}`;

/** 'Vapi → Indore', from anything with a pickup and a drop. */
export const formatRoute = ({ pickup, drop }) => `${formatTown(pickup)} → ${formatTown(drop)}`;

/** Joins the parts that are present: 'Sample Mills · #1042'. */
export const dotted = (...parts) => parts.filter(Boolean).join(' · ');

/** '#1042 · Sample Mills'. Shippers number their own loads, so a number alone tells a transporter little. */
export const formatRequestName = ({ number, shipperName }) => dotted(`#${number}`, shipperName);

/** '₹50,000 · ₹5.00/kg' */
export const formatPrice = (price) => dotted(formatRupees(price.amountTotal), formatRateOf(price));

/** 'weight, load date', from the names of a request's changed details. */
export const formatDetails = (names) =>
  names.map((name) => i18n.t(`inbox.changed.${name}`)).join(', ');

/** 'Changed: weight, load date' */
export const formatChanges = (names) => i18n.t('inbox.changes', { changes: formatDetails(names) });

/** The transporter's own words if it gave any, or else the reason that it tapped. */
export const formatDecline = ({ reason, note }) => note || i18n.t(`inbox.declineReasons.${reason}`);

/** When the advance and the balance are paid. */
export function formatTerms({ advancePct, balanceDays }) {
  if (advancePct === 100) return i18n.t('load.terms.allAtLoading');
  const sentence = advancePct === 0 ? 'load.terms.noAdvance' : 'load.terms.advance';
  return i18n.t(sentence, { advancePct, count: balanceDays });
}

/** '+₹1,500' or '−₹500'. */
export const formatSigned = (amount) => `${isPositive(amount) ? '+' : ''}${formatRupees(amount)}`;
