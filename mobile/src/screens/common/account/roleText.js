import { isDispatcher } from '#domain/access.js';
import { i18n } from '../../../locales';

export function roleText({ role, canSeePrices }) {
  if (isDispatcher({ role, canSeePrices })) return i18n.t('account.roles.dispatcher');
  if (role !== 'staff') return i18n.t(`account.roles.${role}`);
  return i18n.t(
    canSeePrices ? 'account.roles.staffWithPrices' : 'account.roles.staffWithoutPrices',
  );
}
