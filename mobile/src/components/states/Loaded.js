import { useTranslation } from 'react-i18next';
import { errorText, formatInstant } from '../../format';
import { serverTimeOf } from '../../state/serverClock';
import { Notice } from '../display/Notice';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

const DENIALS = {
  forbidden: { icon: 'lock-outline', words: 'common.states.forbidden' },
  not_found: { icon: 'file-search-outline', words: 'common.states.notFound' },
};

const retryOf = (query, t) => ({
  label: t('common.retry'),
  busy: query.isFetching,
  onPress: query.refetch,
});

/** What may be shown of a query: its cached data too, unless the server has since refused it. */
export const dataOf = (query) => (DENIALS[query.error?.code] ? undefined : query.data);

/** `code` is 'forbidden' or 'not_found'. */
export function Denied({ code = 'forbidden', action }) {
  const { t } = useTranslation();
  const { icon, words } = DENIALS[code];
  return (
    <EmptyState
      icon={icon}
      tone="neutral"
      title={t(`${words}Title`)}
      hint={t(`${words}Hint`)}
      action={action}
    />
  );
}

/** Stands where the content would be while there is none: a skeleton, or the reason. */
export function NoData({ query, skeleton }) {
  const { t } = useTranslation();
  const failure = query.error;
  if (!failure) return <Skeleton shape={skeleton} />;
  if (DENIALS[failure.code]) return <Denied code={failure.code} />;

  const unreachable = failure.code === 'unreachable';
  return (
    <EmptyState
      role="alert"
      tone="amber"
      icon={unreachable ? 'cloud-off-outline' : 'alert-outline'}
      title={errorText(failure)}
      hint={unreachable && t('common.states.unreachableHint')}
      action={{ icon: 'refresh', ...retryOf(query, t) }}
    />
  );
}

export function StaleNotice({ query }) {
  const { t } = useTranslation();
  if (!query.error || dataOf(query) === undefined) return null;
  return (
    <Notice
      tone="amber"
      icon="cloud-off-outline"
      title={errorText(query.error)}
      text={t('common.states.stale', { time: formatInstant(serverTimeOf(query.dataUpdatedAt)) })}
      action={retryOf(query, t)}
    />
  );
}

/** Calls `children(data)` once there is data, and draws every other state itself. */
export function Loaded({ query, skeleton = 'detail', children }) {
  const data = dataOf(query);
  if (data === undefined) return <NoData query={query} skeleton={skeleton} />;
  return (
    <>
      <StaleNotice query={query} />
      {children(data)}
    </>
  );
}
