// Checks a bundle's source files against the directories that must not ship.
import { relative } from 'node:path';

export const toProjectPath = path => relative('.', path).replaceAll('\\', '/');

export const listUnshippedPaths = projectPaths =>
  projectPaths.filter(path => /^(dev|test|bench|drill)\//.test(path));
