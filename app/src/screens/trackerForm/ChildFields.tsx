import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {colors, TOUCH_TARGET, TRACKER_COLORS} from '../../assets/theme';
import AppText from '../../components/AppText';
import TextField, {type TextFieldProps} from '../../components/forms/TextField';
import Wrap from '../../components/forms/Wrap';
import Icon from '../../components/Icon';
import Tappable from '../../components/Tappable';

type Props = {
  name: TextFieldProps;
  color: string;
  onColor: (color: string) => void;
};

const COLOR_NAMES = Object.keys(
  TRACKER_COLORS,
) as (keyof typeof TRACKER_COLORS)[];

const ChildFields = ({name, color, onColor}: Props) => {
  const {t} = useTranslation();
  return (
    <>
      <TextField {...name} autoCapitalize="words" autoComplete="off" />
      <AppText look="label">{t('trackerForm.color')}</AppText>
      <Wrap
        role="radiogroup"
        aria-label={t('trackerForm.color')}
        style={styles.swatches}>
        {COLOR_NAMES.map(colorName => {
          const backgroundColor = TRACKER_COLORS[colorName];
          const isChosen = backgroundColor === color.toUpperCase();
          return (
            <Tappable
              key={colorName}
              role="radio"
              aria-checked={isChosen}
              aria-label={t(`trackerForm.colors.${colorName}`)}
              style={[
                styles.swatch,
                {backgroundColor},
                isChosen && styles.chosen,
              ]}
              onPress={() => onColor(backgroundColor)}>
              {isChosen && <Icon name="check" color={colors.white} />}
            </Tappable>
          );
        })}
      </Wrap>
    </>
  );
};

const styles = StyleSheet.create({
  swatches: {gap: 4, justifyContent: 'space-between'},
  swatch: {alignItems: 'center', borderRadius: TOUCH_TARGET / 2},
  chosen: {borderWidth: 3, borderColor: colors.amber},
});

export default ChildFields;
