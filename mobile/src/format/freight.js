import { formatRate, groupDigits } from '../../../domain/money.js';
import { i18n } from '../locales';

/** '10,000 kg' */
export const formatWeight = (kg) => i18n.t('common.units.kg', { value: groupDigits(kg) });

/** '1,480 km' */
export const formatDistance = (km) =>
  i18n.t('common.units.km', { value: groupDigits(Math.round(km)) });

/** '₹5.00/kg' */
export const formatPerKg = (rate) => i18n.t('common.units.perKg', { value: formatRate(rate) });

export const formatTown = (place) => (i18n.language === 'hi' && place.townHi) || place.town;

/** 'Vapi → Indore', from anything with a pickup and a drop. */
export const formatRoute = ({ pickup, drop }) => `${formatTown(pickup)} → ${formatTown(drop)}`;

/** Joins the parts that are present: 'Sample Mills · #1042'. */
export const dotted = (...parts) => parts.filter(Boolean).join(' · ');
