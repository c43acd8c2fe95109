import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Banner } from '../../../shared/components/Banner';
import { Button } from '../../../shared/components/Button';
import { Pending } from '../../../shared/components/Pending';
import { space } from '../../../shared/constants/theme';
import { services } from '../../../shared/services';
import type { PagedListHandle } from '../../../store/reports/pagedList';

interface Props<Row> {
  list: PagedListHandle;
  rows: readonly Row[];
  keyOf(row: Row): string;
  renderRow(row: Row): ReactElement;
  empty: ReactElement;
}

/** Loads the list each time its screen comes into view, and when the network returns. */
export function PagedListView<Row>({
  list,
  rows,
  keyOf,
  renderRow,
  empty,
}: Props<Row>) {
  const { t } = useTranslation();
  const { loaded, loading, error, more } = list.use();
  useFocusEffect(
    useCallback(() => {
      void list.refresh();
      return services().online.subscribe(online => online && list.refresh());
    }, [list]),
  );

  const pending = (
    <Pending
      loading={t('reports.list.loading')}
      failed={t('reports.list.failed')}
      error={error}
      onRetry={list.refresh}
    />
  );
  const failure = error && (
    <Banner
      tone="caution"
      text={t(`errors.${error}`)}
      action={{ label: t('common.retry'), onPress: list.refresh }}
    />
  );
  const loadMore = (
    <Button
      kind="secondary"
      label={t('reports.list.more')}
      busy={loading}
      onPress={list.loadMore}
    />
  );
  return (
    <FlatList
      data={rows}
      keyExtractor={keyOf}
      renderItem={({ item }) => renderRow(item)}
      contentContainerStyle={styles.content}
      ListHeaderComponent={rows.length > 0 ? failure : null}
      ListEmptyComponent={loaded && !error ? empty : pending}
      ListFooterComponent={more ? loadMore : null}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: space.sm,
    padding: space.md,
    paddingTop: space.sm,
  },
});
