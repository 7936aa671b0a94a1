let lastClicked: HTMLButtonElement | null = null;

// Enter in a field clicks the form's first button too.
addEventListener('click', ({ target }) => (lastClicked = (target as Element).closest('button')), {
  capture: true,
});

/** The button that sent a form. Safari before 15.4 does not say. */
export function submitterOf(event: SubmitEvent): HTMLElement | null {
  return event.submitter ?? (lastClicked?.form === event.target ? lastClicked : null);
}
