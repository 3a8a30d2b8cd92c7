// Draws a shingled roof with hail marks, to stand in for an inspection photo.
import sharp from 'sharp';

export const drawRoofPhoto = shingleColor =>
  sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">
      <pattern id="shingles" width="140" height="96" patternUnits="userSpaceOnUse" patternTransform="skewY(-6)">
        <rect width="140" height="96" fill="${shingleColor}"/>
        <rect width="70" height="48" fill="#fff" opacity="0.07"/>
        <path d="M0 47h140M0 95h140M70 0v48M1 48v48" stroke="#000" stroke-width="4" opacity="0.35"/>
      </pattern>
      <rect width="1200" height="900" fill="#bfdbfe"/>
      <rect x="860" y="40" width="130" height="200" fill="#9a4b32"/>
      <path d="M0 270 1200 144V900H0z" fill="url(#shingles)"/>
      <g fill="#111827" opacity="0.6"><circle cx="560" cy="500" r="22"/><circle cx="640" cy="560" r="16"/><circle cx="500" cy="590" r="18"/></g>
    </svg>`),
  )
    .jpeg()
    .toBuffer();
