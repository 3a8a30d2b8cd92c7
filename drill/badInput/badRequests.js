// Derives bad requests from a valid one. Each differs from it in one part.
import isObject from 'lodash-es/isObject.js';
import { BAD_BODIES } from './badBodies.js';
import { INVALID_VALUES, UNUSUAL_VALUES } from './badValues.js';

const PAGING_PATHS = [['cursor'], ['limit']];
const BAD_PARAMS = [
  '%00',
  '%ff',
  '%ed%a0%80',
  'constructor',
  '1e999',
  '..%2f..',
  'x'.repeat(2000),
  '00000000-0000-4000-8000-000000000000',
];
const HEADER_NAMES = [
  'authorization',
  'idempotency-key',
  'user-agent',
  'x-intake-key',
];
const OVERSIZED_FILE = Buffer.alloc(40 * 1024 * 1024, 'x');

const listFieldPaths = value =>
  isObject(value)
    ? Object.entries(value).flatMap(([key, child]) => [
        [key],
        ...listFieldPaths(child).map(path => [key, ...path]),
      ])
    : [];

const listValueChanges = (path, encoding, isStrict) =>
  Object.entries({ ...INVALID_VALUES, ...UNUSUAL_VALUES }).map(
    ([valueName, json]) => ({
      label: `${encoding} ${path.join('.')} = ${valueName}`,
      encoding,
      badField: { path, json },
      // A credential is only hashed or compared, so it may hold any text.
      mustBeRefused:
        isStrict &&
        valueName in INVALID_VALUES &&
        !/password|twoStepCode/i.test(path[0]),
    }),
  );

const listFieldChanges = ({ method, url, fields, encoding, isLenient }) => {
  const paths = listFieldPaths(fields);
  if (method === 'GET') {
    // A document is not paged, and is slow to render.
    const isDocument = /\/(pdf|export|work-order|certificate)/.test(url);
    return [...paths, ...(isDocument ? [] : PAGING_PATHS)].flatMap(path =>
      listValueChanges(path, 'form', false),
    );
  }
  const encodings = new Set([encoding, 'json', ...(isLenient ? ['form'] : [])]);
  return [...encodings].flatMap(bodyEncoding =>
    paths.flatMap(path =>
      listValueChanges(
        path,
        bodyEncoding,
        !isLenient && bodyEncoding === 'json',
      ),
    ),
  );
};

const listParamChanges = ({ params }) =>
  params.flatMap((validParam, index) =>
    BAD_PARAMS.map(param => ({
      label: `parameter ${index} = ${param.slice(0, 20)}`,
      params: params.with(index, param),
    })),
  );

const listHeaderChanges = ({ headers }) =>
  HEADER_NAMES.map(name => ({
    label: `long ${name} header`,
    headers: { ...headers, [name]: 'Bearer ÿ('.repeat(500) },
  }));

const listBodyChanges = ({ method }) =>
  method === 'GET'
    ? []
    : Object.entries(BAD_BODIES).map(([label, rawBody]) => ({
        label,
        rawBody,
      }));

const listFileChanges = ({ file }) =>
  Object.entries(
    file
      ? {
          'empty file': { content: '' },
          'binary file': { content: Buffer.from([0, 255, 0, 1]) },
          'corrupt ZIP file': { content: 'PK\x03\x04', name: 'contacts.xlsx' },
          'half a file': {
            content: file.content.slice(0, file.content.length / 2),
          },
          'oversized file': { content: OVERSIZED_FILE },
          'NUL in file name': { name: `\0${file.name}` },
          'long file name': { name: file.name.padStart(5000, 'x') },
        }
      : {},
  ).map(([label, changes]) => ({ label, file: { ...file, ...changes } }));

/** Returns one list of bad requests each for the fields, the path and headers, and the body of `request`. */
export const listBadRequestGroups = request =>
  [
    listFieldChanges(request),
    [...listParamChanges(request), ...listHeaderChanges(request)],
    [...listBodyChanges(request), ...listFileChanges(request)],
  ]
    .map(group => group.map(changes => ({ ...request, ...changes })))
    .filter(group => group.length > 0);
