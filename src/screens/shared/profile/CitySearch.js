import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { POSTCODE_HINT, isPostcode } from '../../../common/rules';
import { commonStrings } from '../../../common/strings/common';
import { profileStrings } from '../../../common/strings/profile';
import { Card } from '../../../components/layout/Card';
import { ListRow } from '../../../components/lists/ListRow';
import { Banner } from '../../../components/feedback/Banner';
import { Spinner } from '../../../components/feedback/Spinner';
import { Text } from '../../../components/basics/Text';
import { TextField } from '../../../components/forms/TextField';
import { TextLink } from '../../../components/buttons/TextLink';
import { useSearchCitiesQuery } from '../../../redux/profile/profileApi';
import { toFailure } from '../../../utils/network/errors';

/** @import { City } from '../../../common/rules' */

const strings = profileStrings.place;
const TYPING_PAUSE_MS = 200;
const LONGEST_SEARCH = 100;

/** @param {City} city */
const areaOf = ({ region, country }) => [region, country].filter(Boolean).join(', ');

/**
 * @param {object} props
 * @param {(place: import('../../../common/forms/profile').Place) => void} props.onChoose
 * @param {string} [props.reason] why the search opened by itself
 */
export function CitySearch({ onChoose, reason }) {
  const [typed, setTyped] = useState('');
  const [query, setQuery] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setQuery(typed.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  /** @param {City} city */
  function choose(city) {
    onChoose({ label: `${city.name}, ${areaOf(city)}`, sent: { cityId: city.id } });
  }

  return (
    <>
      <TextField
        autoFocus
        label={strings.search}
        placeholder={strings.searchPlaceholder}
        value={typed}
        onChangeText={setTyped}
        maxLength={LONGEST_SEARCH}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="search"
      />
      <View style={styles.results}>
        {query ? <Candidates query={query} onChoose={choose} /> : <Banner message={reason} />}
      </View>
      <Text variant="caption" color="textMuted">
        {strings.credit.before}
        <TextLink url="https://www.geonames.org" label={strings.credit.source} />
        {strings.credit.after}
      </Text>
    </>
  );
}

/** @param {{ query: string, onChoose: (city: City) => void }} props */
function Candidates({ query, onChoose }) {
  const { data, error, isFetching, refetch } = useSearchCitiesQuery(query);
  if (error && !isFetching) {
    return (
      <Banner
        tone="error"
        message={toFailure(error).message}
        action={{ label: commonStrings.retry, onPress: refetch }}
      />
    );
  }
  if (!data) return <Spinner />;
  if (data.items.length === 0) {
    return <Banner message={isPostcode(query) ? POSTCODE_HINT : strings.noResults} />;
  }
  return (
    <Card padded={false} role="group" aria-label={strings.results}>
      {data.items.map((city) => (
        <ListRow
          key={city.id}
          icon="business-outline"
          title={city.name}
          subtitle={areaOf(city)}
          aria-label={`${city.name}, ${areaOf(city)}`}
          trailing={null}
          onPress={() => onChoose(city)}
        />
      ))}
    </Card>
  );
}

// Tall even when empty, so that the field does not jump as candidates come and go.
const styles = StyleSheet.create({ results: { minHeight: 550 } });
