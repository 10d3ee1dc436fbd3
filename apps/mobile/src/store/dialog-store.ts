import { create } from 'zustand';

export interface Question {
  title: string;
  body: string;
  choices: { label: string; destructive?: boolean; onChoose(): void }[];
  cancelLabel: string;
}

/** Questions wait their turn. */
export const useDialogStore = create<{ questions: Question[] }>(() => ({ questions: [] }));

export function ask(question: Question): void {
  // A double tap asks once.
  useDialogStore.setState(({ questions }) => ({
    questions: [...questions.filter(({ title }) => title !== question.title), question],
  }));
}

export function closeQuestion(question: Question): void {
  useDialogStore.setState(({ questions }) => ({
    questions: questions.filter((each) => each !== question),
  }));
}
