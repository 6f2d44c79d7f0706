import { createContext } from 'react';
import { createConnectionStore } from './connection';
import { createFeedbackStore } from './feedback';
import { createSessionStore } from './session';

export const StoresContext = createContext(null);
export const WorkspaceContext = createContext(null);

/** Creates the app's root stores. `createApi({ token, … })` returns an API client. */
export function createStores({ device, createApi }) {
  const createClient = (options) => createApi({ ...options, onReachable: connection.setReachable });
  const feedback = createFeedbackStore();
  const connection = createConnectionStore({ device, getHealth: () => createClient().getHealth() });
  const session = createSessionStore({ device, feedback, connection, createApi: createClient });
  return { device, connection, feedback, session };
}
