import fs from 'node:fs';
import path from 'node:path';

import { compileLicenses, listLibraries } from './compile-licenses';

const projectDirectory = path.resolve(__dirname, '../..');
const outputPath = path.join(projectDirectory, 'generated/licenses.json');
const licenseFile = compileLicenses(listLibraries(projectDirectory));

fs.mkdirSync(path.dirname(outputPath), { recursive: true });
fs.writeFileSync(outputPath, JSON.stringify(licenseFile));
console.log(`Built the licences of ${licenseFile.libraries.length} libraries.`);
