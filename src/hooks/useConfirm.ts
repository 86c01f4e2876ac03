import { createContext, useContext } from 'react';
import type { Ask } from '../store/ui/question';

export const ConfirmContext = createContext<Ask>(() =>
  Promise.reject(new Error('A question needs a ConfirmProvider above it.')),
);

export const useConfirm = () => useContext(ConfirmContext);
