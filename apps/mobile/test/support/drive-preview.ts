/** The router's own step back through the history, if one is under way, aborts a navigation. */
function navigate(go) {
  return go().catch((error) =>
    error.message.includes('ERR_ABORTED') ? go() : Promise.reject(error),
  );
}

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
      await navigate(() => page.goto(url + path));
      await page.getByRole('heading').first().waitFor();
    },
    kill: () => navigate(() => page.goto('about:blank')),
    reload: () => navigate(() => page.reload()),
    back: () =>
      navigate(async () => (await page.evaluate('navigation.canGoBack')) && page.goBack()),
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
