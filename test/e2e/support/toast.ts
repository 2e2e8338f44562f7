/** Call it after the toast has appeared. Unlike `click()`, it also passes if the toast has expired. */
export function dismissToast(page) {
  return page
    .getByLabel('Hide this notice')
    .evaluateAll((buttons) => buttons.forEach((button) => button.click()));
}
