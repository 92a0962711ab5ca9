import { NavigationContainerRefContext, useLinkTo } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { toast } from '../components';
import { dotted } from '../format';
import { i18n } from '../locales';
import { Notifier } from '../services/notifier';
import { readTopic } from '../services/readTopic';

/** Shows news inside the app, and opens the screen of a tapped notification. */
export function Banners() {
  const navigation = useContext(NavigationContainerRefContext);
  const linkTo = useLinkTo();

  useEffect(() => Notifier.register(), []);
  useEffect(() => Notifier.onTap(linkTo), [linkTo]);
  useEffect(() => {
    let dismiss;
    const stopListening = Notifier.onMessage(({ title, body, path, topicId }) => {
      // The request's own screen shows the news, and a banner there would cover a bid button.
      if (path === `/requests/${navigation.getCurrentRoute()?.params?.id}`) return;
      function open() {
        readTopic(topicId);
        linkTo(path);
      }
      const action = { label: i18n.t('inbox.open'), onPress: open };
      dismiss = toast(dotted(title, body), { tone: 'primary', icon: 'bell-outline', action });
    });
    const stopFollowing = navigation.addListener('state', () => dismiss?.());
    return () => {
      stopListening();
      stopFollowing();
      dismiss?.();
    };
  }, [navigation, linkTo]);
  return null;
}
