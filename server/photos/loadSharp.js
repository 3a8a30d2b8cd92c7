// sharp takes 20 MB and over 0.1 s to load, so a server loads it with its first image.
import once from 'lodash-es/once.js';

export const loadSharp = once(async () => {
  const { default: sharp } = await import('sharp');
  // No image is decoded twice, so libvips' operation cache would only hold memory.
  sharp.cache(false);
  return sharp;
});
