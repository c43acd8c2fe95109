import { answerPrompt, usePrompt } from '../device/prompt';

export function SystemPrompt() {
  const { prompt } = usePrompt();
  if (!prompt) return null;
  const { title, answers } = prompt;
  return (
    <dialog
      ref={dialog => dialog?.showModal()}
      className="prompt"
      lang="en"
      aria-label={title}
      onCancel={() => answerPrompt(Object.values(answers).at(-1))}
    >
      <p>{title}</p>
      {Object.entries(answers).map(([label, answer]) => (
        <button key={label} onClick={() => answerPrompt(answer)}>
          {label}
        </button>
      ))}
    </dialog>
  );
}
