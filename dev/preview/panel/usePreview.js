import { createContext, useContext } from 'react';

export const PreviewContext = createContext(null);

/** Returns `{ devControls, previewStores, appStores }`. */
export function usePreview() {
  return useContext(PreviewContext);
}
