import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Page } from '../../../shared/components/Page';
import { Section } from '../../../shared/components/Section';
import { StateView } from '../../../shared/components/StateView';
import { space } from '../../../shared/constants/theme';
import type { ScreenProps } from '../../../shared/navigation';
import { moderationQueue } from '../../../store/reports/moderation';
import { PagedListView } from '../../reports/components/PagedListView';
import { RefreshButton } from '../../reports/components/RefreshButton';
import { CaseRow } from '../components/CaseRow';
import { MiniMap } from '../components/MiniMap';
import { markerOfCase } from '../markers';

export function ModerationScreen({ navigation }: ScreenProps<'Moderation'>) {
  const { t } = useTranslation();
  const { items } = moderationQueue.use();
  const markers = useMemo(() => items.map(markerOfCase), [items]);
  const review = (caseId: string) =>
    navigation.navigate('ModerationReview', { caseId });
  return (
    <Page
      scroll={false}
      title={t('reports.queue.title')}
      action={<RefreshButton list={moderationQueue} />}
    >
      {markers.length > 0 && (
        <View style={styles.map}>
          <MiniMap markers={markers} onMarkerPress={review} />
        </View>
      )}
      <PagedListView
        list={moderationQueue}
        rows={items}
        keyOf={item => item.id}
        renderRow={item => (
          <Section>
            <CaseRow item={item} onPress={() => review(item.id)} />
          </Section>
        )}
        empty={
          <StateView
            kind="empty"
            icon="check-all"
            title={t('reports.queue.empty')}
            message={t('reports.queue.emptyHint')}
          />
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  map: { paddingHorizontal: space.md, paddingBottom: space.sm },
});
