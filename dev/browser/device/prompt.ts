import { create } from 'zustand';

interface Prompt {
  title: string;
  /** By the label of its button. The last one is what Escape gives. */
  answers: Record<string, unknown>;
  resolve(answer: unknown): void;
}

export const usePrompt = create<{ prompt: Prompt | null }>(() => ({
  prompt: null,
}));

/** Stands in for one of the system's own dialogs. */
export const ask = <T>(title: string, answers: Record<string, T>) =>
  new Promise<T>(resolve =>
    usePrompt.setState({ prompt: { title, answers, resolve } }),
  );

export function answerPrompt(answer: unknown): void {
  usePrompt.getState().prompt?.resolve(answer);
  usePrompt.setState({ prompt: null });
}
