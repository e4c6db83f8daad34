import i18next from 'i18next';
import {initReactI18next} from 'react-i18next';
import account from './strings/account';
import alerts from './strings/alerts';
import common from './strings/common';
import geofences from './strings/geofences';
import trackers from './strings/trackers';

const translation = {
  ...common,
  ...account,
  ...trackers,
  ...geofences,
  ...alerts,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'translation';
    resources: {
      translation: typeof translation;
      messages: Record<string, string>;
    };
  }
}

i18next.use(initReactI18next).init({
  lng: 'en',
  resources: {en: {translation}},
  initAsync: false,
  // Strings end up as text, never as markup, so escaping would show in names.
  interpolation: {escapeValue: false},
});

/** For wording made outside components, such as notifications. */
export const {t} = i18next;

/**
 * For the words of the shared schemas and of the server. They come in English,
 * and are their own keys in a language's `messages`.
 */
export const translateMessage = (message: string): string =>
  t(message, {
    ns: 'messages',
    defaultValue: message,
    keySeparator: false,
    nsSeparator: false,
    skipInterpolation: true,
  });
