/** Runs in the page. Lists visible controls that lack a name, are too small or leave the screen. */
export function findControlProblems(): string[] {
  const MIN_TARGET_SIZE = 43.5;
  const selector = [
    'input',
    'textarea',
    ...['button', 'tab', 'switch', 'radio', 'checkbox', 'slider'].map(role => `[role=${role}]`),
  ].join();

  return [...document.querySelectorAll<HTMLElement>(selector)]
    .filter(control => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
    .flatMap(control => {
      const name = control.getAttribute('aria-label') ?? control.innerText.trim();
      const { width, height, left, right } = control.getBoundingClientRect();
      const isInline = getComputedStyle(control).display === 'inline';
      const isTooSmall = !isInline && Math.min(width, height) < MIN_TARGET_SIZE;
      const isPartlyOutside =
        (left < -1 && right > 1) || (right > window.innerWidth + 1 && left < window.innerWidth - 1);
      return [
        name === '' ? `no accessible name: ${control.outerHTML.slice(0, 120)}` : [],
        isTooSmall ? `"${name}" is ${Math.round(width)}x${Math.round(height)}` : [],
        isPartlyOutside ? `"${name}" crosses the screen edge` : [],
      ].flat();
    });
}
