/* eslint-env browser */
// Reveals the signature pad and keeps its strokes in a hidden input, in the format of domain/signatures.js.
const container = document.querySelector('[data-signature-pad]');
const pad = container.querySelector('svg');
const input = container.querySelector('input');
const { width, height } = pad.viewBox.baseVal;
let strokes = JSON.parse(input.value || '[]');

const saveStrokes = () => {
  input.value = JSON.stringify(strokes);
  const path = strokes.map(stroke => `M${stroke.join(' ')} l0.1 0`).join(' ');
  pad.querySelector('path').setAttribute('d', path);
};

const toCoordinate = (fraction, length) =>
  Math.round(Math.min(1, Math.max(0, fraction)) * length);

const addPoint = ({ clientX, clientY }) => {
  const box = pad.getBoundingClientRect();
  strokes
    .at(-1)
    .push(
      toCoordinate((clientX - box.left) / box.width, width),
      toCoordinate((clientY - box.top) / box.height, height),
    );
  saveStrokes();
};

pad.addEventListener('pointerdown', event => {
  if (event.isPrimary && event.button === 0) {
    event.preventDefault();
    pad.setPointerCapture(event.pointerId);
    strokes.push([]);
    addPoint(event);
  }
});
pad.addEventListener('pointermove', event => {
  if (event.isPrimary && pad.hasPointerCapture(event.pointerId)) {
    addPoint(event);
  }
});
container.querySelector('button').addEventListener('click', () => {
  strokes = [];
  saveStrokes();
});

saveStrokes();
container.hidden = false;
