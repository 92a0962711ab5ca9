import { amountInWords } from '#domain/amountInWords.js';
import { formatRupees, percentOf } from '#domain/money.js';
import { dotted } from '../../../format';
import { i18n } from '../../../locales';

/** 'Fifty thousand rupees · advance ₹35,000' */
export function totalInWords(total, { advancePct = 0 }) {
  const advance = formatRupees(percentOf(total, advancePct));
  return dotted(
    amountInWords(total, i18n.language),
    advancePct > 0 && i18n.t('invitation.advance', { advance }),
  );
}
