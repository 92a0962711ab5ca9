import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { Loaded, Screen } from '../components';
import { JobsScreen } from '../screens/transporter/jobs/JobsScreen';
import { RequestScreen } from '../screens/transporter/RequestScreen';
import { queryClient } from '../services/queryClient';

// A transporter's first screens come with the page. All others are fetched once one has been drawn.
const WITH_THE_PAGE = { transporter: { Jobs: JobsScreen, Request: RequestScreen } };
const FETCH = {
  common: () => import('../screens/common'),
  shipper: () => import('../screens/shipper'),
  transporter: () => import('../screens/transporter'),
};

const useSides = create(() => ({}));

const fetchSide = (side) =>
  FETCH[side]().then(
    (screens) => useSides.setState({ [side]: { screens } }),
    () => useSides.setState({ [side]: { error: { code: 'unreachable' } } }),
  );

// A browser remembers a script that failed for as long as the page lives.
const refetch = () => navigator.onLine && location.reload();

function fetchedLater(side, name) {
  return function FetchedScreen(props) {
    const { t } = useTranslation();
    const { screens, error } = useSides((sides) => sides[side]) ?? {};
    useEffect(() => {
      if (!screens) fetchSide(side);
    }, [screens]);
    const Component = screens?.[name];
    if (Component) return <Component {...props} />;
    return (
      <Screen title={t('app.appName')}>
        <Loaded query={{ error, refetch }} />
      </Screen>
    );
  };
}

export const componentOf = (side, name) => WITH_THE_PAGE[side]?.[name] ?? fetchedLater(side, name);

/** Gets the rest while there is a signal, but lets the first screen's own call go first. */
export function fetchScreensAhead(sides) {
  const stop = queryClient.getQueryCache().subscribe(({ action }) => {
    if (action?.type !== 'success') return;
    stop();
    setTimeout(() => sides.forEach(fetchSide));
  });
  return stop;
}
