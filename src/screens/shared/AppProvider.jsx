import { createContext, useContext } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

const StoreContext = createContext(null);
const ServicesContext = createContext(null);

export function AppProvider({ store, services, children }) {
  return (
    <StoreContext value={store}>
      <ServicesContext value={services}>{children}</ServicesContext>
    </StoreContext>
  );
}

/** Results are compared shallowly, so `selector` may return a new array of existing records. */
export function useStoreState(selector) {
  return useStore(useContext(StoreContext), useShallow(selector));
}

export function useActions() {
  return useContext(StoreContext).actions;
}

export function useServices() {
  return useContext(ServicesContext);
}
