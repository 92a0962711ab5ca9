import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OpenRecordContext, PaneContext, space, useListColumn } from '../../theme';
import { Button } from '../basics/Button';
import { RowContext } from '../display/TableRow';
import { SectionTitle } from '../layout/Card';
import { Stack } from '../layout/Stack';
import { usePullToRefresh } from '../layout/usePullToRefresh';
import { EmptyState } from './EmptyState';
import { dataOf, NoData, StaleNotice } from './Loaded';
import { RecyclingList } from './RecyclingList';
import { SteadyRow } from './SteadyRow';

const NEW_ITEMS_SHOW_AT_TOP = { disabled: true };
const TABLE_GAP = 2;
const AT_ONCE = { minimumViewTime: 0 };

export function NoMatch(props) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="magnify"
      tone="neutral"
      title={t('common.states.noMatchTitle')}
      hint={t('common.states.noMatchHint')}
      {...props}
    />
  );
}

/**
 * A list in all its states, for `<Screen scroll={false}>`. `header` stays through every state, so a
 * search keeps its focus. `empty` is EmptyState's props, used unless `filtered`. `sectionOf(item)`
 * gives the title of an item's group. Pass `items` when `list` is a plain query.
 */
export function PagedList({
  list,
  items = list.items,
  renderItem,
  keyOf = (item) => item.id,
  sectionOf,
  header,
  footer,
  empty,
  filtered = false,
  skeleton = 'cards',
}) {
  const { t } = useTranslation();
  const inset = [useListColumn(), styles.inset];
  const asRows = useContext(PaneContext) !== 'phone';
  const openIds = Object.values(useContext(OpenRecordContext) ?? {});
  const placeOf = ({ id, requestId = id }) =>
    openIds.some((one) => one && [id, requestId].includes(one)) ? 'open' : 'listed';
  const phoneGap = skeleton === 'rows' ? space.xs : space.md;
  const rowGap = asRows ? TABLE_GAP : phoneGap;
  const hasData = dataOf(list) !== undefined;
  const shown = hasData ? items : [];
  const nothing = filtered ? <NoMatch /> : <EmptyState {...empty} />;

  function renderRow({ item, index }) {
    const section = sectionOf?.(item);
    const opensSection = section && (index === 0 || section !== sectionOf(shown[index - 1]));
    return (
      <Stack gap="sm" style={[inset, { paddingBottom: rowGap }]}>
        {opensSection ? <SectionTitle title={section} /> : null}
        <RowContext value={asRows ? placeOf(item) : null}>
          <SteadyRow>{renderItem(item, index)}</SteadyRow>
        </RowContext>
      </Stack>
    );
  }

  function reportRowsInView({ viewableItems: rows }) {
    if (rows.length > 0) list.onRowsInView?.(rows[0].index, rows.at(-1).index);
  }

  return (
    <RecyclingList
      tabIndex={0}
      data={shown}
      renderItem={renderRow}
      keyExtractor={(item) => String(keyOf(item))}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NEW_ITEMS_SHOW_AT_TOP}
      refreshControl={usePullToRefresh(list.refetch)}
      onEndReached={list.hasNextPage && !list.error ? () => list.loadMore() : undefined}
      viewabilityConfig={AT_ONCE}
      onViewableItemsChanged={reportRowsInView}
      ListHeaderComponent={
        <Stack style={[inset, styles.header, !header && !list.error && styles.bareHeader]}>
          {header}
          <StaleNotice query={list} />
        </Stack>
      }
      ListEmptyComponent={
        <View style={inset}>{hasData ? nothing : <NoData query={list} skeleton={skeleton} />}</View>
      }
      ListFooterComponent={
        <Stack style={[inset, styles.footer]}>
          {hasData && list.hasNextPage && (
            <Button
              variant="text"
              label={t('common.loadMore')}
              busy={list.isFetchingNextPage}
              onPress={list.loadMore}
            />
          )}
          {hasData && footer}
        </Stack>
      }
    />
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: space.lg },
  header: { paddingVertical: space.md },
  bareHeader: { paddingTop: 0 },
  footer: { paddingBottom: space.lg },
});
