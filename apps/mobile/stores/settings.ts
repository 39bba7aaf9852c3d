import type { Language } from '@hanjeong/rules';
import { getLocales } from 'expo-localization';
import { createDeviceStore } from './device-store';

interface Settings {
  theme: 'system' | 'light' | 'dark';
  language: 'system' | Language;
}

export const useSettings = createDeviceStore<Settings>({
  name: 'settings',
  belongsTo: 'device',
  initial: { theme: 'system', language: 'system' },
});

const systemLanguage: Language = getLocales()[0].languageCode === 'ko' ? 'ko' : 'en';
const languageOf = ({ language }: Settings): Language => (language === 'system' ? systemLanguage : language);

export const currentLanguage = (): Language => languageOf(useSettings.getState());
export const useLanguage = (): Language => useSettings(languageOf);
