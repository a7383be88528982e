export const button = (scope, name) => scope.getByRole("button", { name, exact: true });
export const box = (scope, name) => scope.getByRole("textbox", { name, exact: true });

/** Screens under a pushed one stay in the page, hidden. */
export const shown = (scope, text) =>
  scope.getByText(text, { exact: true }).filter({ visible: true }).first();
