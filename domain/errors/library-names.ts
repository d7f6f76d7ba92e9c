import once from 'lodash/once';

import { getQualifiedName } from '@/domain/reference/entry';
import { listMembers, listModules } from '@/domain/reference/summaries';
import { splitWords } from '@/domain/syntax/python-names';

/** The types whose name in an error message differs from their name in the reference. */
const OWNERS_BY_TYPE_NAME = new Map([
  ['_io.TextIOWrapper', 'io.TextIOWrapper'],
  ['Counter', 'collections.Counter'],
  ['PosixPath', 'pathlib.Path'],
]);

const COMMON_TYPE_NAMES = ['str', 'list', 'dict', 'set', '_io.TextIOWrapper'];

/** Third-party packages and their usual aliases. */
export const PACKAGE_NAMES = splitWords(`
  numpy np pandas pd matplotlib plt seaborn scipy sympy sklearn torch tensorflow keras requests bs4
  flask django fastapi pygame PIL cv2 openpyxl yaml pytz pytest pip micropip colorama rich tabulate
  pyperclip selenium kivy
`);

export const listModuleNames = once(() => listModules().map(getQualifiedName));

/** `ownerName` is a module's name, or a type's name as it appears in error messages. */
export function listMemberNames(ownerName: string): string[] {
  return listMembers(OWNERS_BY_TYPE_NAME.get(ownerName) ?? ownerName).map(({ name }) => name);
}

export function findMethodOwners(name: string): string[] {
  return COMMON_TYPE_NAMES.filter((typeName) => listMemberNames(typeName).includes(name));
}

export function findModulesWith(name: string): string[] {
  return listModuleNames().filter((moduleName) => listMemberNames(moduleName).includes(name));
}
