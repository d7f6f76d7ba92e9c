import { distance } from 'fastest-levenshtein';
import findKey from 'lodash/findKey';
import minBy from 'lodash/minBy';

const LONG_NAME_LENGTH = 6;

function normalizeName(name: string): string {
  return name.toLowerCase().replace(/_/g, '');
}

function sortLetters(word: string): string {
  return Array.from(word).sort().join('');
}

/** Edit distance that ignores case and underscores, and counts a transposition as one edit. */
export function countEdits(name: string, candidate: string): number {
  const [first, second] = [normalizeName(name), normalizeName(candidate)];
  const editCount = distance(first, second);
  return editCount === 2 && sortLetters(first) === sortLetters(second) ? 1 : editCount;
}

function isLikelyTypo(name: string, candidate: string): boolean {
  // Names such as num1 and num2 differ on purpose.
  if (name === candidate || name.replace(/\d/g, '0') === candidate.replace(/\d/g, '0'))
    return false;
  const editCount = countEdits(name, candidate);
  const length = Math.min(name.length, candidate.length);
  const hasSameInitial = normalizeName(name)[0] === normalizeName(candidate)[0];
  if (editCount === 2) return length >= LONG_NAME_LENGTH && hasSameInitial;
  if (editCount === 1) return length > 3 || (name.length + candidate.length > 4 && hasSameInitial);
  return editCount === 0;
}

/** True for `mins` and `minutes`, or `qty` and `quantity`: the same ends, with letters left out. */
function isAbbreviation(shortName: string, fullName: string): boolean {
  return (
    /^[a-z]{3,4}$/.test(shortName) &&
    fullName.length > shortName.length + 1 &&
    new RegExp(`^${Array.from(shortName).join('[a-z]*')}$`).test(fullName)
  );
}

/** True when the two names share a word, a prefix or an abbreviation. */
export function isRelatedName(name: string, other: string): boolean {
  const [shortName, longName] = name.length < other.length ? [name, other] : [other, name];
  const longWords = longName.split('_').filter((word) => word.length > 2);
  return (
    (shortName.length > 2 && longName.startsWith(shortName)) ||
    isAbbreviation(shortName, longName) ||
    shortName.split('_').some((word) => longWords.includes(word))
  );
}

/** Returns the key of `synonyms` whose space-separated words include `word`, in any case. */
export function findSynonym(synonyms: Record<string, string>, word: string): string | undefined {
  return findKey(synonyms, (words) => words.split(' ').includes(word.toLowerCase()));
}

/** Returns the candidate of which `name` is most likely a misspelling. */
export function findSimilarName(name: string, candidates: readonly string[]): string | undefined {
  if (candidates.includes(name)) return undefined;
  return minBy(
    candidates.filter((candidate) => isLikelyTypo(name, candidate)),
    (candidate) => countEdits(name, candidate),
  );
}
