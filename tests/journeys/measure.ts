import { expect } from '@playwright/test';

/**
 * Where something is once it has stopped moving. A single `boundingBox` can catch it in mid-glide,
 * and gives null for an element that the app replaces just then, as a far jump does the chat's list.
 */
export async function restingBoxOf(locator) {
  let box;
  await expect(async () => {
    const before = box;
    box = await locator.boundingBox();
    expect(box).not.toBeNull();
    expect(box).toEqual(before);
  }).toPass({ intervals: [300] });
  return box;
}

export async function restingMiddleOf(locator) {
  const { y, height } = await restingBoxOf(locator);
  return y + height / 2;
}
