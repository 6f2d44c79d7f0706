import { createContext } from 'react';
import { createConnection } from './connection';
import { createFeedback } from './feedback';
import { createSession } from './session';

export const StoresContext = createContext(null);
export const WorkspaceContext = createContext(null);

/** The app's state, made once at the root. `connect({ token, … })` makes an api module. */
export function createStores({ device, connect }) {
  const feedback = createFeedback();
  const connection = createConnection({ device, probe: () => connectAs({}).health() });
  const connectAs = (session) => connect({ ...session, onReachable: connection.setReachable });
  const session = createSession({ device, feedback, connection, connect: connectAs });
  return { connection, feedback, session };
}
