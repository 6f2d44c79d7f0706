import { useContext, useState } from 'react';
import { useStore } from 'zustand';
import { StoresContext, WorkspaceContext } from '../context/stores';

export const useStores = () => useContext(StoresContext);
export const useWorkspace = () => useContext(WorkspaceContext);
export const useFeedback = () => useStores().feedback;
export const useCurrentUser = () => useStore(useStores().session, (state) => state.user);

/** A uuid that is stable while the caller is mounted, which makes a create request idempotent. */
export const useClientId = () => useState(useStores().device.createId)[0];

function usePersistentValue(store, name, defaultValue) {
  const value = useStore(store, (state) => state[name]);
  return [value ?? defaultValue, (newValue) => store.setValue(name, newValue)];
}

/** Like useState, but persisted on this device for the current user. */
export const useDeviceSetting = (name, defaultValue) =>
  usePersistentValue(useWorkspace().settings, name, defaultValue);

/** Like useDeviceSetting, but for user input: signing out deletes it. */
export const useDraft = (name, defaultValue) =>
  usePersistentValue(useWorkspace().drafts, name, defaultValue);
