import { createContext, useContext } from 'react';

/** The bottom safe-area inset that content must clear: zero above a tab bar or a footer, which clear it themselves. */
export const BottomInsetContext = createContext(0);

export function useBottomInset(): number {
    return useContext(BottomInsetContext);
}
