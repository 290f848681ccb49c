import { expect, getButton, openPreview } from './fixtures';

export function getTiles(page) {
  return page.getByRole('button', { name: /^Photo from/ });
}

/** Opens Photos and adds the stand-in library's samples. */
export async function openSamplePhotos(page, controls = {}) {
  await openPreview(page, '/photos', { demo: 'oneYear', libraryPhotos: '11', ...controls });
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
