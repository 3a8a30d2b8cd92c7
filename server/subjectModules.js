// Finds a subject's routes, pages, tasks and collections by file name suffix.
import { readdirSync } from 'node:fs';

const SERVER_DIRECTORY = new URL('./', import.meta.url);

/** Resolves to the default exports of every file under server/ whose name ends with `suffix`. */
export const loadSubjectModules = async suffix => {
  const paths = readdirSync(SERVER_DIRECTORY, { recursive: true }).filter(
    path => path.endsWith(suffix),
  );
  const modules = await Promise.all(
    paths.sort().map(path => import(new URL(path, SERVER_DIRECTORY))),
  );
  return modules.map(subjectModule => subjectModule.default);
};
