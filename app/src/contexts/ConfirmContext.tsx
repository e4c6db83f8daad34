import {
  createContext,
  useContext,
  useState,
  type PropsWithChildren,
} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal, ScrollView, StyleSheet, View} from 'react-native';
import {colors, radius, space} from '../assets/theme';
import AppText from '../components/AppText';
import Button from '../components/Button';

type Question = {
  title: string;
  body: string;
  confirm: string;
  cancel?: string;
  onConfirm: () => unknown;
};

const ConfirmContext = createContext<(question: Question) => void>(() => {});

/** Asks before something that cannot be undone. `Alert.alert` does nothing in a browser. */
export const useConfirm = () => useContext(ConfirmContext);

const ConfirmProvider = ({children}: PropsWithChildren) => {
  const {t} = useTranslation();
  const [question, setQuestion] = useState<Question | null>(null);
  const close = () => setQuestion(null);
  return (
    <ConfirmContext value={setQuestion}>
      {children}
      {question && (
        <Modal transparent onRequestClose={close} aria-label={question.title}>
          <ScrollView contentContainerStyle={styles.backdrop}>
            <View style={styles.dialog}>
              <AppText look="title" heading>
                {question.title}
              </AppText>
              <AppText>{question.body}</AppText>
              <Button
                look="outlined"
                label={question.cancel ?? t('common.cancel')}
                onPress={close}
              />
              <Button
                look="danger"
                label={question.confirm}
                onPress={() => {
                  close();
                  question.onConfirm();
                }}
              />
            </View>
          </ScrollView>
        </Modal>
      )}
    </ConfirmContext>
  );
};

const styles = StyleSheet.create({
  backdrop: {
    flexGrow: 1,
    justifyContent: 'center',
    alignItems: 'center',
    padding: space.xl,
    backgroundColor: 'rgba(0, 0, 0, 0.5)',
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    gap: space.m,
    padding: space.xl,
    borderRadius: radius.input,
    backgroundColor: colors.white,
  },
});

export default ConfirmProvider;
