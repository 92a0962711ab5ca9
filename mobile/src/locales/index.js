import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { declareLanguage } from '../platform/declareLanguage';
import { useSettings } from '../state/settings';
import * as en from './en';
import * as hi from './hi';

/** Each language under its own name, so that its readers can find it in any other. */
export const LANGUAGE_OPTIONS = [
  { value: 'hi', label: 'हिन्दी' },
  { value: 'en', label: 'English' },
];

export const SENTENCES = { en: { ...en }, hi: { ...hi } };

export const i18n = createInstance();

// Plurals are `key_one` and `key_other`, which i18next picks itself where Hermes has no rules.
i18n.use(initReactI18next).init({
  resources: { en: { translation: SENTENCES.en }, hi: { translation: SENTENCES.hi } },
  lng: useSettings.getState().language ?? 'en',
  fallbackLng: 'en',
  initAsync: false,
  // Sentences are drawn as text and never as HTML, so a name like A&B must stay as typed.
  interpolation: { escapeValue: false },
});

i18n.on('languageChanged', declareLanguage);

useSettings.subscribe(({ language }) => {
  if (language && language !== i18n.language) i18n.changeLanguage(language);
});
