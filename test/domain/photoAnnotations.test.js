import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  listAnnotationLayers,
  MAX_ANNOTATION_COUNT,
} from '../../domain/photoAnnotations.js';
import { photoDetailsSchema } from '../../domain/photos.js';
import { validateInput } from '../../domain/validation.js';

const ARROW = { kind: 'arrow', x1: 0.1, y1: 0.5, x2: 0.5, y2: 0.5 };

const buildPath = annotation =>
  listAnnotationLayers({
    annotations: [annotation],
    width: 1000,
    height: 500,
  })[0].path;

test('an arrow’s head is at the end of the drag', () => {
  assert.equal(
    buildPath(ARROW),
    'M100.0 250.0 L500.0 250.0 M456.7 225.0 L500.0 250.0 L456.7 275.0',
  );
});

test('a circle stays round on a wide photo', () => {
  assert.match(
    buildPath({ kind: 'circle', x1: 0.5, y1: 0.5, x2: 0.5, y2: 0.7 }),
    /^M400.0 250.0 A100.0 100.0 /,
  );
});

const REFUSED_ANNOTATIONS = [
  ['a point outside the photo', [{ ...ARROW, x2: 1.1 }], /couldn’t be read/],
  ['text for a coordinate', [{ ...ARROW, x2: '0.5' }], /couldn’t be read/],
  ['an unknown kind', [{ ...ARROW, kind: 'constructor' }], /couldn’t be read/],
  ['null', null, /couldn’t be read/],
  ['too many', Array(MAX_ANNOTATION_COUNT + 1).fill(ARROW), /up to 50/],
];
for (const [description, annotations, expectedMessage] of REFUSED_ANNOTATIONS) {
  test(`annotations are refused: ${description}`, () => {
    assert.throws(
      () => validateInput(photoDetailsSchema, { annotations }),
      expectedMessage,
    );
  });
}
