import type {LatLng, Place} from '@child-gps-tracker/core';
import {skipToken} from '@reduxjs/toolkit/query';
import {useState, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, Keyboard, StyleSheet, View} from 'react-native';
import {geofenceApi} from '../../api/geofences';
import {colors, radius, space} from '../../assets/theme';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import InputBox from '../../components/forms/InputBox';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import Scroller from '../../components/Scroller';
import {useSettled} from '../../components/useSettled';

const MIN_LETTERS = 2;

type Props = PropsWithChildren<{
  /** Asked at each keystroke, so that panning the map does not search again. */
  mapCentre: () => LatLng | undefined;
  onPick: (place: Place, name: string) => void;
}>;

/** A label is a name or a street, then where that is. */
function partsOf({label}: Place) {
  const [name = label, ...rest] = label.split(', ');
  return {name, where: rest.join(', ')};
}

/** The search field, with result cards laid over its children. */
const PlaceSearch = ({mapCentre, onPick, children}: Props) => {
  const {t} = useTranslation();
  const [text, setText] = useState('');
  const [search, setSearch] = useState<{near?: LatLng} | null>(null);
  const q = useSettled(text.trim(), 200);
  const isSearching =
    search !== null && Math.min(q.length, text.trim().length) >= MIN_LETTERS;
  const {data, isError, isFetching} = geofenceApi.useSearchQuery(
    isSearching ? {q, ...search.near} : skipToken,
  );
  // A server's first search takes seconds to load its towns, best spent before the parent types.
  geofenceApi.useSearchQuery({q: ''});
  const places = isSearching && !isError ? data : undefined;

  const type = (typed: string) => {
    setText(typed);
    setSearch({near: mapCentre()});
  };
  const pick = (place: Place) => {
    Keyboard.dismiss();
    setText(place.label);
    setSearch(null);
    onPick(place, partsOf(place).name);
  };

  return (
    <>
      <View style={styles.field}>
        <InputBox
          icon="magnify"
          aria-label={t('editor.search')}
          placeholder={t('editor.search')}
          inputMode="search"
          autoCorrect={false}
          autoComplete="off"
          maxLength={100}
          selectTextOnFocus
          value={text}
          onChangeText={type}
          trailing={
            <>
              {isFetching && (
                <ActivityIndicator
                  color={colors.navy}
                  aria-label={t('common.loading')}
                />
              )}
              {text !== '' && (
                <IconButton
                  icon="close"
                  color={colors.muted}
                  label={t('editor.clearSearch')}
                  onPress={() => type('')}
                />
              )}
            </>
          }
        />
      </View>
      {isSearching && isError && (
        <Banner
          isPinned
          icon="magnify-close"
          title={t('editor.searchFailed')}
        />
      )}
      {places?.length === 0 && (
        <Banner
          isPinned
          icon="magnify-close"
          title={t('editor.nothingFound')}
        />
      )}
      <View style={styles.beneath}>
        {children}
        {places && places.length > 0 && (
          <View style={styles.results}>
            <Scroller contentContainerStyle={styles.cards}>
              {places.map((place, i) => (
                <Row
                  key={i}
                  icon="map-marker-outline"
                  title={partsOf(place).name}
                  detail={partsOf(place).where}
                  onPress={() => pick(place)}
                />
              ))}
              <AppText look="small" centred>
                {t('editor.searchCredit')}
              </AppText>
            </Scroller>
          </View>
        )}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  field: {paddingHorizontal: space.l, paddingBottom: space.s},
  beneath: {flex: 1},
  results: {
    position: 'absolute',
    top: 0,
    left: space.s,
    right: space.s,
    maxHeight: '100%',
    borderRadius: radius.card,
    backgroundColor: colors.white,
    boxShadow: '0 4px 12px rgba(0, 0, 0, 0.25)',
  },
  cards: {
    gap: space.s,
    paddingHorizontal: space.s,
    paddingTop: space.s,
    paddingBottom: space.s,
  },
});

export default PlaceSearch;
