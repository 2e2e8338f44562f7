import { createContext } from 'react';

/** False where text must ignore the phone's text size, as in a picture that is sent to others. */
export const FontScalingContext = createContext(true);
