import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, space, TOUCH_TARGET} from '../assets/theme';
import AppText from './AppText';
import IconButton from './IconButton';

type Props = {title: string; actions?: ReactNode; hasBack: boolean};

const Header = ({title, actions, hasBack}: Props) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={[styles.header, !hasBack && styles.indented]}>
      {hasBack && (
        <IconButton
          icon="arrow-left"
          label={t('common.back')}
          color={colors.text}
          onPress={navigation.goBack}
        />
      )}
      <AppText
        look="title"
        heading
        centred={hasBack}
        maxFontSizeMultiplier={1.4}
        style={[styles.title, hasBack && styles.smaller]}>
        {title}
      </AppText>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
  },
  indented: {paddingLeft: space.l},
  title: {flex: 1},
  smaller: {fontSize: 20},
  actions: {flexDirection: 'row', minWidth: TOUCH_TARGET},
});

export default Header;
