import { useTranslation } from 'react-i18next';
import { repeatOf } from '#domain/requests.js';
import { dataOf, Loaded, Screen } from '../../../../components';
import { useServerData } from '../../../../hooks';
import { RequestForm } from './RequestForm';

/** A form takes its values once, so it waits for the server rather than start from a saved copy. */
const fresh = (query) => (query.isFetchedAfterMount ? query : { ...query, data: undefined });

function headerOf({ id, repeat }, source, t) {
  const number = source?.number;
  if (id) return { title: t('requestForm.editTitle'), subtitle: number && `#${number}` };
  return {
    title: t('requests.new'),
    subtitle: repeat && number && t('requestForm.repeatOf', { number }),
  };
}

/** With `id` it edits that request; with `repeat` it starts a new one from it. */
export function RequestFormScreen({ route: { params = {} } }) {
  const { t } = useTranslation();
  const sourceId = params.id ?? params.repeat;
  const choices = fresh(useServerData('/request-choices', { from: sourceId }));
  const stored = fresh(useServerData(`/requests/${sourceId}`, {}, { enabled: Boolean(sourceId) }));
  const source = dataOf(stored);
  const header = headerOf(params, source, t);

  const awaited = [sourceId && stored, choices].find((query) => query && !dataOf(query));
  if (awaited) {
    return (
      <Screen {...header}>
        <Loaded query={awaited} />
      </Screen>
    );
  }
  return (
    <RequestForm
      header={header}
      request={params.id && source}
      source={params.repeat ? repeatOf(source) : source}
      choices={choices.data}
    />
  );
}
