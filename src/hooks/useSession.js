// The session service, available signed in or out.
import { createContext, useContext } from 'react';

export const SessionContext = createContext(null);

export const useSession = () => useContext(SessionContext);
