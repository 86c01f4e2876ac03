import { createContext, useContext } from 'react';

export interface Question {
  title: string;
  message: string;
  yes: string;
  no?: string;
  destructive?: boolean;
}

export const ConfirmContext = createContext<
  (question: Question) => Promise<boolean>
>(() =>
  Promise.reject(new Error('A question needs a ConfirmProvider above it.')),
);

export const useConfirm = () => useContext(ConfirmContext);
