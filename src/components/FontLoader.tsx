import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type PropsWithChildren } from 'react';

import { fontAssets } from '../constants/typography';

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen until the fonts have loaded. If they fail to load, text uses the system font. */
export function FontLoader({ children }: PropsWithChildren) {
    const [isLoaded, loadError] = useFonts(fontAssets);
    const isSettled = isLoaded || loadError !== null;

    useEffect(() => {
        if (isSettled) {
            SplashScreen.hide();
        }
    }, [isSettled]);

    return isSettled ? children : null;
}
