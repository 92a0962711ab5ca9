import { useTranslation } from 'react-i18next';
import { Button, Inline, toast } from '../../components';
import { i18n } from '../../locales';
import { openOutside } from '../../platform/openOutside';

const open = (url) =>
  openOutside(url).catch(() => toast(i18n.t('load.contact.noApp'), { tone: 'red' }));

export const callPhone = (phone) => open(`tel:${phone}`);

/** Opens a chat with the text ready to send. With no phone, WhatsApp asks whom to send it to. */
export const shareOnWhatsApp = (text = '', phone = '') =>
  open(`https://wa.me/${phone.replace(/\D/g, '')}?text=${encodeURIComponent(text)}`);

export function ContactButtons({ phone, message }) {
  const { t } = useTranslation();
  return (
    <Inline align="stretch">
      <Button
        grow
        variant="tonal"
        icon="phone-outline"
        label={t('load.contact.call')}
        onPress={() => callPhone(phone)}
      />
      <Button
        grow
        variant="tonal"
        icon="whatsapp"
        label={t('load.contact.whatsApp')}
        onPress={() => shareOnWhatsApp(message, phone)}
      />
    </Inline>
  );
}
