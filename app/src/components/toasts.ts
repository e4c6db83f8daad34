import Toast from 'react-native-toast-message';

export const showProblem = (text1: string) =>
  Toast.show({type: 'error', text1, visibilityTime: 6000});

export const showDone = (text1: string) => Toast.show({type: 'success', text1});
