import { createFormatters } from '../../src/i18n/createFormatters';
import { formatTimecode } from '../../src/utils/formatTimecode';

it.each([
  ['en', 'metric', 13.4, '13 m'],
  ['en', 'metric', 999.6, '1 km'],
  ['en', 'metric', 8_712_400, '8,712 km'],
  ['de', 'metric', 1320, '1,3 km'],
  ['en', 'imperial', 13.4, '44 ft'],
  ['en', 'imperial', 1320, '0.8 mi'],
])(
  'formats a distance in lang=%s, %s: %d m as "%s"',
  (lang, measurementSystem, distanceM, expectedText) => {
    const { formatDistance } = createFormatters(lang, measurementSystem);

    expect(formatDistance(distanceM).replace(/\s/g, ' ')).toBe(expectedText);
  },
);

it.each([
  [-1, '0:00'],
  [59.9, '0:59'],
  [104, '1:44'],
])('formats %d s as "%s"', (durationSec, expectedText) => {
  expect(formatTimecode(durationSec)).toBe(expectedText);
});
