import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components';
import { useUnread } from '../../state/unread';

/** For the `right` of a tab's header. */
export function Bell() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="bell-outline"
      label={t('inbox.title')}
      count={useUnread((unread) => unread.ids.length)}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
