import { expect, getButton, PREVIEW_TIME } from './fixtures';

export function getTiles(page) {
  return page.getByRole('button', { name: /^Photo from/ });
}

/** Waits for a heading with text, since the first heading of a pushed page is the empty header title. */
export async function openPhotoRoute(page, path, controls) {
  await page.goto(`${path}?${new URLSearchParams({ now: PREVIEW_TIME, ...controls })}`);
  await page.getByRole('heading', { name: /\S/ }).first().waitFor({ timeout: 60_000 });
}

/** Opens Photos and adds the stand-in library's samples. */
export async function openSamplePhotos(page, controls = {}) {
  await openPhotoRoute(page, '/photos', { demo: 'oneYear', libraryPhotos: '11', ...controls });
  await getButton(page, 'From library').click();
  await expect(page.getByText(/photos added/)).toBeVisible();
  await expect(page.getByText(/photos added/)).toBeHidden();
}

/** react-native-web derives `AppState` from the visibility of the document. */
export function setVisibility(page, value: 'hidden' | 'visible') {
  return page.evaluate((visibilityState) => {
    Object.defineProperty(document, 'visibilityState', {
      value: visibilityState,
      configurable: true,
    });
    document.dispatchEvent(new Event('visibilitychange'));
  }, value);
}
