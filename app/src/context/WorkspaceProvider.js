import { createContext } from 'react';

export const WorkspaceContext = createContext(null);

export default function WorkspaceProvider({ services, children }) {
  return <WorkspaceContext value={services}>{children}</WorkspaceContext>;
}
