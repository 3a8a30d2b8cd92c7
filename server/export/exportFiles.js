// The stored files that an export holds: each photo at full size, and every other file.
import kebabCase from 'lodash-es/kebabCase.js';
import sql from 'sql-template-tag';

const MAX_DIRECTORY_NAME_LENGTH = 60;
const EXTENSIONS = {
  'image/jpeg': '.jpg',
  'image/png': '.png',
  'application/pdf': '.pdf',
};

// kebabCase keeps only letters and digits, so a customer's name cannot form a path.
const buildArchivePath = ({ id, contentType, photoId, contactName }) => {
  const extension = EXTENSIONS[contentType] ?? '';
  if (!photoId) {
    return `files/${id}${extension}`;
  }
  const directoryName =
    kebabCase(contactName).slice(0, MAX_DIRECTORY_NAME_LENGTH) || 'unnamed';
  return `photos/${directoryName}/${photoId}${extension}`;
};

/** Resolves to `[{ id, path, byteCount, isPhoto }]`. */
export const listExportedFiles = async ({ db, company }) => {
  const files = await db.queryRows(sql`
    SELECT files.id, files.content_type, octet_length(files.content) AS byte_count,
      photos.id AS photo_id, coalesce(leads.name, customers.name) AS contact_name
    FROM files
    LEFT JOIN photos ON photos.company_id = files.company_id AND photos.full_file_id = files.id
    LEFT JOIN leads ON leads.company_id = files.company_id AND leads.id = photos.lead_id
    LEFT JOIN customers ON customers.company_id = files.company_id AND customers.id = photos.customer_id
    WHERE files.company_id = ${company.id}
      AND NOT EXISTS (SELECT FROM photos WHERE company_id = files.company_id AND print_file_id = files.id)
      AND NOT EXISTS (SELECT FROM photos WHERE company_id = files.company_id AND thumbnail_file_id = files.id)`);
  return files.map(file => ({
    id: file.id,
    path: buildArchivePath(file),
    byteCount: file.byteCount,
    isPhoto: file.photoId !== null,
  }));
};
