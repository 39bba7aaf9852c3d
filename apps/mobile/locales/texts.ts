import { createInstance } from 'i18next';
import { useTranslation } from 'react-i18next';
import { currentLanguage, useSettings } from '../stores/settings';

const i18n = createInstance();
// React escapes nothing into markup, so values go in as they are.
void i18n.init({
  lng: currentLanguage(),
  resources: {},
  initAsync: false,
  keySeparator: false,
  nsSeparator: false,
  interpolation: { escapeValue: false },
});

useSettings.subscribe(
  () => void (i18n.language !== currentLanguage() && i18n.changeLanguage(currentLanguage())),
);

type Translate<Key> = (key: Key, values?: Record<string, string | number>) => string;

/**
 * Declares a feature's strings, Korean and English side by side, and returns the hook that reads them.
 * Values go in as `{{name}}`. An entry `key_one` is the English singular of `key`, chosen by `count`.
 */
export function texts<Key extends string>(namespace: string, entries: Record<Key, [ko: string, en: string]>) {
  for (const [index, language] of ['ko', 'en'].entries()) {
    i18n.addResourceBundle(
      language,
      namespace,
      Object.fromEntries(Object.entries<string[]>(entries).map(([key, pair]) => [key, pair[index]])),
    );
  }
  const useText = () => useTranslation(namespace, { i18n, useSuspense: false }).t as Translate<Key>;
  /** For code outside components. */
  const now: Translate<Key> = (key, values) => i18n.t(key, { ...values, ns: namespace });
  return Object.assign(useText, { now });
}
