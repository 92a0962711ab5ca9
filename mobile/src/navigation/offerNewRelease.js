import { toast } from '../components';
import { i18n } from '../locales';

// Never by itself: a reload would lose what is being typed.
export const offerNewRelease = (reload) =>
  toast(i18n.t('app.newRelease'), {
    tone: 'primary',
    action: { label: i18n.t('app.reload'), onPress: reload },
  });
