import { Dimensions } from 'react-native';

/** Replaces the default display of React Native's Jest preset, which is 750 dp wide at font scale 2. */
export function setPhoneDisplay({ fontScale = 1 } = {}) {
    const metrics = { width: 390, height: 844, scale: 2, fontScale };
    Dimensions.set({ window: metrics, screen: metrics });
}
