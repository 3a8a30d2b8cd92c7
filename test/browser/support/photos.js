// Chooses photos and draws, as a user would.
import { createPhotoFile } from '../../support/photos.js';

/** Clicks `control` and answers its file chooser with `photoCount` photos. */
export const choosePhotos = async (control, photoCount = 1) => {
  const [fileChooser] = await Promise.all([
    control.page().waitForEvent('filechooser'),
    control.click(),
  ]);
  await fileChooser.setFiles(
    await Promise.all(
      Array.from({ length: photoCount }, () => createPhotoFile()),
    ),
  );
};

/** Drags across `surface` through `points`, each `[x, y]` in fractions of its size. */
export const drawStroke = async (
  surface,
  points = [
    [0.2, 0.7],
    [0.5, 0.3],
    [0.8, 0.6],
  ],
) => {
  await surface.scrollIntoViewIfNeeded();
  const { mouse } = surface.page();
  const box = await surface.boundingBox();
  const moveTo = ([x, y]) =>
    mouse.move(box.x + x * box.width, box.y + y * box.height, { steps: 4 });
  await moveTo(points[0]);
  await mouse.down();
  for (const point of points.slice(1)) {
    await moveTo(point);
  }
  await mouse.up();
};
