import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { Loaded, Screen } from '../components';
import { JobsScreen } from '../screens/transporter/jobs/JobsScreen';
import { readFirstScreen } from '../screens/transporter/readAhead';
import { useSession } from '../state/session';
import { firstPart, PARTS } from './screenParts.web';

const useParts = create(() => ({}));

const fetchPart = (part) =>
  PARTS[part]().then(
    (screens) => useParts.setState({ [part]: { screens } }),
    () => useParts.setState({ [part]: { error: { code: 'unreachable' } } }),
  );

function fetchedLater(part, name) {
  return function FetchedScreen(props) {
    const { t } = useTranslation();
    const Component = useParts((parts) => parts[part]?.screens?.[name]);
    const error = useParts((parts) => parts[part]?.error);
    useEffect(() => {
      if (!Component) fetchPart(part);
    }, [Component]);
    if (Component) return <Component {...props} />;
    return (
      <Screen title={t('app.appName')}>
        <Loaded query={{ error, refetch: () => fetchPart(part) }} />
      </Screen>
    );
  };
}

export function componentOf(side, name) {
  if (name === 'Jobs') return JobsScreen;
  return fetchedLater(side === 'transporter' && name === 'Request' ? 'request' : side, name);
}

export async function fetchFirstScreen() {
  readFirstScreen(useSession.getState().user, location.pathname);
  const part = await firstPart;
  if (part) await fetchPart(part);
}

/** Gets the rest while there is a signal, an invitation's screen first. */
export async function fetchScreensAhead(sides) {
  if (sides.includes('transporter')) await fetchPart('request');
  [...sides, 'auth'].forEach(fetchPart);
}
