import { useContext } from 'react';
import { useStore } from 'zustand';
import { StoresContext, WorkspaceContext } from '../context/stores';

export const useStores = () => useContext(StoresContext);
export const useWorkspace = () => useContext(WorkspaceContext);
export const useFeedback = () => useStores().feedback;
export const useCurrentUser = () => useStore(useStores().session, (state) => state.user);

/** Like useState, but persisted on this device for the current user. */
export function useDeviceSetting(name, defaultValue) {
  const { settings } = useWorkspace();
  const value = useStore(settings, (state) => state[name]);
  return [value ?? defaultValue, (newValue) => settings.setValue(name, newValue)];
}
