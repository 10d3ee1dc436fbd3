/** A user's hands on the preview, and its `window.phone`. */
export function drivePreview(page, url) {
  const control = (name, role = 'button') => page.getByRole(role, { name, exact: true });
  return {
    page,
    control,
    tap: (name, role = 'button') => control(name, role).click(),
    text: (text) => page.getByText(text, { exact: true }).filter({ visible: true }),
    field: (label) => page.getByLabel(label, { exact: true }).filter({ visible: true }),
    async open(path = '/') {
      await page.goto(url + path);
      await page.getByRole('heading').first().waitFor();
    },
    kill: () => page.goto('about:blank'),
    phone: new Proxy(
      {},
      {
        get:
          (_, call) =>
          (...args) =>
            page.evaluate(`phone.${String(call)}(...${JSON.stringify(args)})`),
      },
    ),
  };
}
