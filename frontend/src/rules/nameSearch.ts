import { disassemble } from 'es-hangul';

const CONSONANT_PATTERN = /^[ㄱ-ㅎ]$/;

function normalizeName(text: string): string {
  return text.normalize('NFC').toLowerCase().replace(/\s/g, '');
}

/** A lone consonant matches any syllable that starts with it. */
function matchesCharacter(nameCharacter: string, queryCharacter: string): boolean {
  if (nameCharacter === queryCharacter) return true;
  return CONSONANT_PATTERN.test(queryCharacter) && disassemble(nameCharacter).startsWith(queryCharacter);
}

/**
 * Returns a predicate that ignores case and spaces and accepts initial consonants (ㄱㅁㅈ for 김민지).
 * The last character of `query` may be mid-composition: 김미 matches 김민지, and 한 matches 하나.
 */
export function createNameMatcher(query: string): (name: string) => boolean {
  // The keyboard joins some consonant pairs into one character, as in ㄳ for ㄱ and ㅅ.
  const leadingCharacters = [...normalizeName(query).replace(/[ㄱ-ㅎ]/g, disassemble)];
  const lastCharacter = leadingCharacters.pop();
  if (lastCharacter === undefined) return () => true;
  const lastJamo = disassemble(lastCharacter);

  return (name) => {
    const characters = [...normalizeName(name)];
    return characters.some((_, startIndex) => {
      const lastIndex = startIndex + leadingCharacters.length;
      return (
        leadingCharacters.every((character, offset) =>
          matchesCharacter(characters[startIndex + offset] ?? '', character),
        ) && disassemble(characters.slice(lastIndex, lastIndex + 2).join('')).startsWith(lastJamo)
      );
    });
  };
}
