import { formatTown } from '../../../format';
import { i18n } from '../../../locales';

export const townWithState = (place) =>
  `${formatTown(place)}, ${(i18n.language === 'hi' && place.stateHi) || place.state}`;
