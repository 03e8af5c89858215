import { createContext, useContext } from "react";

/** A factor on body text, on top of the system's font scale. Guest screens raise it on a tablet. */
export const TextScaleContext = createContext(1);

export function useTextScale() {
  return useContext(TextScaleContext);
}
