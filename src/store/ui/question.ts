export interface Question {
  title: string;
  message: string;
  yes: string;
  no?: string;
  destructive?: boolean;
}

/** Asks the user a question, and answers whether they agreed. */
export type Ask = (question: Question) => Promise<boolean>;
