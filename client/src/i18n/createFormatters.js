import { createTranslator } from './createTranslator';

const BYTES_PER_MEGABYTE = 1_000_000;
const METRES_PER_FOOT = 0.3048;
const METRES_PER_MILE = 1609.344;
const MAX_SHORT_UNIT_COUNT = 999;

const DISTANCE_UNITS = {
  metric: {
    short: { key: 'units.metres', lengthM: 1 },
    long: { key: 'units.kilometres', lengthM: 1000 },
  },
  imperial: {
    short: { key: 'units.feet', lengthM: METRES_PER_FOOT },
    long: { key: 'units.miles', lengthM: METRES_PER_MILE },
  },
};

/**
 * Returns the number formatters of `lang`. Unit names come from the translations, because Hermes
 * on iOS converts a value formatted with `style: 'unit'` to other units.
 */
export function createFormatters(lang, measurementSystem) {
  const t = createTranslator(lang);
  const numberFormat = new Intl.NumberFormat(lang, { maximumFractionDigits: 2 });
  const percentFormat = new Intl.NumberFormat(lang, { style: 'percent' });

  const formatNumber = (value) => numberFormat.format(value);

  function formatQuantity(unitKey, value) {
    const roundedValue = value < 100 ? Math.round(value * 10) / 10 : Math.round(value);
    return t(unitKey, { value: formatNumber(roundedValue) });
  }

  function formatDistance(distanceM) {
    const { short, long } = DISTANCE_UNITS[measurementSystem];
    const shortUnitCount = Math.round(distanceM / short.lengthM);
    return shortUnitCount <= MAX_SHORT_UNIT_COUNT
      ? formatQuantity(short.key, shortUnitCount)
      : formatQuantity(long.key, distanceM / long.lengthM);
  }

  return {
    formatNumber,
    formatDistance,
    formatPercent: (fraction) => percentFormat.format(fraction),
    formatSize: (sizeBytes) => formatQuantity('units.megabytes', sizeBytes / BYTES_PER_MEGABYTE),
    // Rounded up, so that freeing the stated size is always enough.
    formatRequiredSize: (sizeBytes) =>
      formatQuantity('units.megabytes', Math.ceil(sizeBytes / BYTES_PER_MEGABYTE)),
    formatMinutes: (durationSec) => formatQuantity('units.minutes', Math.round(durationSec / 60)),
  };
}
