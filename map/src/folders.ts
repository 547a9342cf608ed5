import path from 'node:path';
import { fileURLToPath } from 'node:url';

// This file runs from map/src and, bundled, from dist/server: both are two folders below the root.
export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

export const RECIPE_FOLDER = path.join(ROOT, 'map/recipe');
export const BUILD_FOLDER = path.join(ROOT, 'map/build');
