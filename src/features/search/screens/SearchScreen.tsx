import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Place } from '../../../core/api/common';
import { Page } from '../../../shared/components/Page';
import { Section } from '../../../shared/components/Section';
import { Pending } from '../../../shared/components/Pending';
import type { ScreenProps } from '../../../shared/navigation';
import { recordSearch } from '../../../store/places';
import { RecentSearches } from '../components/RecentSearches';
import { SavedPlaceRow } from '../components/SavedPlaceRow';
import { SearchBox } from '../components/SearchBox';
import { SearchResults } from '../components/SearchResults';
import { useSearch } from '../hooks/useSearch';

export function SearchScreen({ navigation, route }: ScreenProps<'Search'>) {
  const { t } = useTranslation();
  const [text, setText] = useState(route.params?.text ?? '');
  const [submitted, setSubmitted] = useState(route.params !== undefined);
  const [opened, setOpened] = useState(false);
  const { data: found, error, retry } = useSearch(text, submitted);

  const show = (place: Place) => navigation.push('Place', { place });
  const pick = useCallback(
    (place: Place) => {
      setOpened(true);
      recordSearch(text, place);
      navigation.push('Place', {
        place,
        approximate: found?.type === 'approximate',
      });
    },
    [navigation, text, found],
  );

  // A link or coordinates mean one place, so there is no list to choose from.
  const onePlace =
    found?.type === 'pin' || found?.type === 'approximate' ? found.place : null;
  useEffect(() => {
    if (onePlace && submitted && !opened) pick(onePlace);
  }, [onePlace, submitted, opened, pick]);

  function content() {
    if (text.trim() === '') {
      return (
        <>
          <Section title={t('search.saved')}>
            <SavedPlaceRow label="home" onPick={show} />
            <SavedPlaceRow label="work" onPick={show} />
          </Section>
          <RecentSearches onPick={show} />
        </>
      );
    }
    if (found) return <SearchResults found={found} onPick={pick} />;
    return (
      <Pending
        loading={t('search.searching')}
        failed={t('search.failed')}
        error={error}
        onRetry={retry}
      />
    );
  }

  return (
    <Page
      title={
        <SearchBox
          text={text}
          onChange={typed => {
            setText(typed);
            setSubmitted(false);
          }}
          onSubmit={() => {
            setSubmitted(true);
            setOpened(false);
          }}
        />
      }
    >
      {content()}
    </Page>
  );
}
