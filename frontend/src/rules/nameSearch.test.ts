import { createNameMatcher } from './nameSearch';

describe('createNameMatcher', () => {
  it.each([
    ['a blank query', '  ', '김민지'],
    ['part of a name', '민지', '김민지'],
    ['another case and spacing', 'kimmin', 'Kim Minji'],
    ['initial consonants', 'ㄱㅁㅈ', '김민지'],
    ['the initial consonants of the given name', 'ㅁㅈ', '김민지'],
    ['syllables mixed with consonants', '김ㅁ지', '김민지'],
    ['a syllable without its final consonant yet', '김미', '김민지'],
    ['a final consonant that starts the next syllable', '이한', '이하나'],
    ['half of a compound vowel', '초', '최하준'],
    ['two initial consonants that the keyboard joined', 'ㅄㅇ', '박서연'],
    ['a decomposed name', '민지', '김민지'.normalize('NFD')],
  ])('matches %s', (_, query, name) => {
    expect(createNameMatcher(query)(name)).toBe(true);
  });

  it.each([
    ['another name', '준호', '김민지'],
    ['initial consonants in another order', 'ㅁㄱㅈ', '김민지'],
    ['a final consonant as an initial', 'ㄴ', '김민지'],
    ['an incomplete syllable before the last', '기민', '김민지'],
    ['a query longer than the name', '김민지수', '김민지'],
    ['a regular expression', '.*', 'Kim Minji'],
  ])('does not match %s', (_, query, name) => {
    expect(createNameMatcher(query)(name)).toBe(false);
  });
});
