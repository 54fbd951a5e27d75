import type {Language} from '@saakh/core';
import {useLocales} from 'expo-localization';
import {createContext, type FC, type PropsWithChildren, use, useEffect, useMemo, useState} from 'react';
import {Platform} from 'react-native';

import {LANGUAGE_NAMES, type Wording, wordingIn} from '../localization/wording';
import {vault} from '../services/vault';

type ChosenWording = Wording & {chooseLanguage: (language: Language) => void};

const WordingContext = createContext<ChosenWording>({...wordingIn('en'), chooseLanguage: () => undefined});

export const useWording = (): ChosenWording => use(WordingContext);

const isOurs = (code: string | null): code is Language => code !== null && code in LANGUAGE_NAMES;

/** Follows the device's language until the user chooses one. */
export const WordingProvider: FC<PropsWithChildren> = ({children}) => {
  const [chosen, setChosen] = useState(() => vault.read('language'));
  const deviceLanguages = useLocales().map(locale => locale.languageCode);
  const language = chosen ?? deviceLanguages.find(isOurs) ?? 'en';

  const wording = useMemo(() => {
    const chooseLanguage = (choice: Language): void => {
      vault.write('language', choice);
      setChosen(choice);
    };
    return {...wordingIn(language), chooseLanguage};
  }, [language]);

  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = `${language}-IN`;
  }, [language]);

  return <WordingContext value={wording}>{children}</WordingContext>;
};
