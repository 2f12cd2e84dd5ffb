import { i18n } from '.';
import { en } from './en';
import { ko } from './ko';

function flattenStrings(strings: object, prefix = ''): [string, string][] {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[`${prefix}${key}`, value]] : flattenStrings(value, `${prefix}${key}.`),
  );
}

describe('translations', () => {
  it.each([
    ['en', en],
    ['ko', ko],
  ])('has both plural forms of every counted string in %s', (_, strings) => {
    const keys = flattenStrings(strings).map(([key]) => key);
    const listBaseKeys = (suffix: string) =>
      keys.filter((key) => key.endsWith(suffix)).map((key) => key.slice(0, -suffix.length));

    expect(listBaseKeys('_one').sort()).toEqual(listBaseKeys('_other').sort());
  });

  it.each([
    ['en', 1, '1 student marked arrived'],
    ['en', 1200, '1,200 students marked arrived'],
    ['ko', 1, '1명을 등원 처리했어요'],
  ])('selects the %s plural for %d without Intl.PluralRules, as on Hermes', (lng, count, expected) => {
    jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
      throw new TypeError('Intl.PluralRules is not a constructor');
    });

    expect(i18n.t('attendance.markedGroup.arrived', { lng, count })).toBe(expected);
  });
});
