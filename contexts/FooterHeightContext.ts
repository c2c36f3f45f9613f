import { createContext } from 'react';

/** The height that the screen's footer takes above the open keyboard. */
export const FooterHeightContext = createContext(0);
