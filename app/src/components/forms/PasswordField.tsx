import {PASSWORD_LENGTH} from '@child-gps-tracker/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import IconButton from '../IconButton';
import TextField, {type TextFieldProps} from './TextField';

const PasswordField = ({
  isNew,
  ...rest
}: TextFieldProps & {isNew?: boolean}) => {
  const {t} = useTranslation();
  const [isShown, setIsShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      hint={
        isNew
          ? t('welcome.passwordHint', {min: PASSWORD_LENGTH.min})
          : undefined
      }
      trailing={
        <IconButton
          icon={isShown ? 'eye-off' : 'eye'}
          label={t(isShown ? 'welcome.hidePassword' : 'welcome.showPassword')}
          onPress={() => setIsShown(!isShown)}
        />
      }
      {...rest}
    />
  );
};

export default PasswordField;
