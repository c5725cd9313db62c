import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { LANGUAGE_CODES } from '@sacbe/pack-format';

import { createTranslator } from '../../src/i18n/createTranslator';
import { TRANSLATIONS } from '../../src/i18n/translations';

const SOURCE_DIRECTORY = path.join(__dirname, '../../src');

const isMessage = (englishValue) => typeof englishValue === 'string' || 'one' in englishValue;

function listKeys(englishTree, prefix = '') {
  return Object.entries(englishTree).flatMap(([name, value]) =>
    isMessage(value) ? [`${prefix}${name}`] : listKeys(value, `${prefix}${name}.`),
  );
}

/** Replaces each string with its sorted placeholders. */
function extractPlaceholders(value) {
  if (typeof value === 'string') return [...new Set(value.match(/%\{\w+\}/g))].sort();
  return Object.fromEntries(
    Object.entries(value).map(([name, child]) => [name, extractPlaceholders(child)]),
  );
}

/** Returns the English tree with each plural message in the forms that `lang` needs. */
function createExpectedTree(englishValue, lang) {
  if (typeof englishValue === 'string') return englishValue;
  if (isMessage(englishValue)) {
    const pluralRules = new Intl.PluralRules(lang);
    const forms = [
      'other',
      ...Array.from({ length: 200 }, (_, count) => pluralRules.select(count)),
    ];
    return Object.fromEntries(forms.map((form) => [form, englishValue.other]));
  }
  return Object.fromEntries(
    Object.entries(englishValue).map(([name, child]) => [name, createExpectedTree(child, lang)]),
  );
}

it.each(LANGUAGE_CODES)('lang=%s has every key, plural form and placeholder', (lang) => {
  const expectedTree = createExpectedTree(TRANSLATIONS.en, lang);

  expect(extractPlaceholders(TRANSLATIONS[lang])).toEqual(extractPlaceholders(expectedTree));
});

it('defines every key that the source names literally', () => {
  const keyPattern = new RegExp(
    `(?<=')(?:${Object.keys(TRANSLATIONS.en).join('|')})\\.[\\w.]+(?=')`,
    'g',
  );
  const usedKeys = readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((fileName) => fileName.endsWith('.js'))
    .flatMap(
      (fileName) =>
        readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8').match(keyPattern) ?? [],
    );

  expect(usedKeys).toContain('siteDetail.startTour');
  expect(listKeys(TRANSLATIONS.en)).toEqual(expect.arrayContaining(usedKeys));
});

it.each([
  ['pl', 1, '1 gwiazdka'],
  ['pl', 2, '2 gwiazdki'],
  ['pl', 5, '5 gwiazdek'],
  ['pl', 21, '21 gwiazdek'],
  ['pl', 22, '22 gwiazdki'],
  ['ru', 1, '1 звезда'],
  ['ru', 2, '2 звезды'],
  ['ru', 11, '11 звёзд'],
  ['ru', 21, '21 звезда'],
])('selects the plural form of lang=%s for count=%i', (lang, count, expectedText) => {
  expect(createTranslator(lang)('feedback.starCount', { count })).toBe(expectedText);
});
