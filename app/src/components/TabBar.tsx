import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, radius, shadow, space} from '../assets/theme';
import type {Navigation} from '../routes';
import AppText from './AppText';
import Icon from './Icon';
import Tappable from './Tappable';

const TABS = [
  {name: 'Map', icon: 'map-marker-radius'},
  {name: 'Alerts', icon: 'bell'},
  {name: 'Settings', icon: 'cog'},
] as const;

export type Tab = (typeof TABS)[number]['name'];

const TabBar = ({current}: {current: Tab}) => {
  const {t} = useTranslation();
  const navigation = useNavigation<Navigation>();
  // The Map stays at the foot of the stack, so it keeps its place and need not load again.
  const open = (tab: Tab) => {
    if (tab === 'Map') {
      navigation.popTo(tab);
    } else if (current === 'Map') {
      navigation.navigate(tab);
    } else {
      navigation.replace(tab);
    }
  };
  return (
    <View role="tablist" style={styles.bar}>
      {TABS.map(({name, icon}) => (
        <Tappable
          key={name}
          role="tab"
          aria-selected={name === current}
          style={styles.tab}
          onPress={() => name === current || open(name)}>
          <View style={[styles.disc, name === current && styles.lit]}>
            <Icon name={icon} color={colors.text} />
          </View>
          <AppText look="small" color={colors.text} maxFontSizeMultiplier={1.4}>
            {t(`tabs.${name}`)}
          </AppText>
        </Tappable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    marginHorizontal: 10,
    marginBottom: 15,
    borderRadius: radius.card,
    backgroundColor: colors.bar,
    ...shadow,
  },
  tab: {flex: 1, alignItems: 'center', paddingVertical: space.xs},
  disc: {
    width: 40,
    height: 40,
    borderRadius: 20,
    alignItems: 'center',
    justifyContent: 'center',
  },
  lit: {backgroundColor: colors.white},
});

export default TabBar;
