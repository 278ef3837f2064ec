import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Nunito_400Regular } from '@expo-google-fonts/nunito/400Regular';
import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { FONT_FAMILIES } from '@/constants/typography';
import { loadStartupStores, type Stores } from '@/stores/createStores';
import { migrateFlightChoices } from '@/stores/migrateFlightChoices';

const FONTS = {
  [FONT_FAMILIES.regular]: Nunito_400Regular,
  [FONT_FAMILIES.semiBold]: Nunito_600SemiBold,
  [FONT_FAMILIES.bold]: Nunito_700Bold,
  ...MaterialCommunityIcons.font,
};

void SplashScreen.preventAutoHideAsync();

/** Holds the splash screen until the fonts and the settings are loaded, then returns true. */
export function useStartup(stores: Stores): boolean {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [areStoresLoaded, setAreStoresLoaded] = useState(false);
  const isReady = areStoresLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void loadStartupStores(stores)
      .then(() => migrateFlightChoices(stores))
      .then(() => setAreStoresLoaded(true));
  }, [stores]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady;
}
