import type { ChosenFile } from './chosenFile';

export function chooseFile(): Promise<ChosenFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.hidden = true;
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve(input.files?.[0] ?? null);
    };
    // Safari reports no choice from an input that is outside the page.
    document.body.append(input);
    input.click();
  });
}
