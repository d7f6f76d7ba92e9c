import fs from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY } from '@/scripts/project-directory';

import { compileLicenses, listLibraries } from './compile-licenses';

const outputPath = path.join(PROJECT_DIRECTORY, 'generated/licenses.json');
const licenseFile = compileLicenses(listLibraries(PROJECT_DIRECTORY));

fs.mkdirSync(path.dirname(outputPath), { recursive: true });
fs.writeFileSync(outputPath, JSON.stringify(licenseFile));
console.log(`Built the licences of ${licenseFile.libraries.length} libraries.`);
