import { BoundsSchema, computeDistanceM } from '@sacbe/pack-format';
import * as v from 'valibot';

import { findDuplicates } from './findDuplicates.js';

// Closer stations cannot be told apart at the 30 m accuracy that the trigger accepts.
const MIN_STATION_DISTANCE_M = 30;

function findMissingTourFields({ file, value: config }) {
  const requiredFields = config?.status === 'available' ? ['bounds', 'planImage'] : [];
  return requiredFields
    .filter((field) => !config[field])
    .map((field) => ({ file, field, message: 'missing field; required when status=available' }));
}

function findPointsOutsideBounds({ config, stations }) {
  if (!v.is(BoundsSchema, config.value?.bounds)) {
    return [];
  }
  const { bounds, centre, landmarks, route } = config.value;
  const points = [
    { ...centre, file: config.file, field: 'centre' },
    ...landmarks.map((point) => ({ ...point, file: config.file, field: `landmarks.${point.id}` })),
    ...route.map((point, index) => ({ ...point, file: config.file, field: `route.${index}` })),
    ...(stations.value ?? []).map((point) => ({ ...point, file: stations.file, field: point.id })),
  ];
  const ranges = [
    { axis: 'lat', minimum: bounds.s, maximum: bounds.n },
    { axis: 'lng', minimum: bounds.w, maximum: bounds.e },
  ];
  return points.flatMap((point) =>
    ranges
      .filter(({ axis, minimum, maximum }) => point[axis] < minimum || point[axis] > maximum)
      .map(({ axis, minimum, maximum }) => ({
        file: point.file,
        field: `${point.field}.${axis}`,
        message: `outside the bounds: expected ${minimum} to ${maximum}, received ${point[axis]}`,
      })),
  );
}

function findDuplicateValues({ config, stations, sources }) {
  const uniqueFields = [
    { file: stations.file, items: stations.value, key: 'id' },
    { file: stations.file, items: stations.value, key: 'order' },
    { file: sources.file, items: sources.value, key: 'id' },
    { file: config.file, items: config.value?.landmarks, key: 'id', fieldPrefix: 'landmarks.' },
  ];
  return uniqueFields.flatMap(({ file, items, key, fieldPrefix = '' }) =>
    findDuplicates(items ?? [], (item) => item[key]).map(([duplicate, original]) => ({
      file,
      field: `${fieldPrefix}${duplicate.id}.${key}`,
      message: `duplicate ${key}=${duplicate[key]}, first used by ${original.id}`,
    })),
  );
}

function findCloseStations({ file, value: stations }) {
  return (stations ?? []).flatMap((station, index) =>
    stations
      .slice(0, index)
      .map((other) => ({ otherId: other.id, distanceM: computeDistanceM(station, other) }))
      .filter(({ distanceM }) => distanceM < MIN_STATION_DISTANCE_M)
      .map(({ otherId, distanceM }) => ({
        file,
        field: station.id,
        message: `lat, lng is ${Math.floor(distanceM)} m from station ${otherId}; expected at least ${MIN_STATION_DISTANCE_M} m`,
      })),
  );
}

function findUnknownReferences({ config, stations, sources }) {
  // `items` is absent when its own file is invalid, which is already reported.
  const isUnknown = (id, items) => id && items && !items.some((item) => item.id === id);
  const { file } = stations;
  const problems = [];
  for (const station of stations.value ?? []) {
    if (isUnknown(station.landmark, config.value?.landmarks)) {
      const message = `site.yaml has no landmark with id=${station.landmark}`;
      problems.push({ file, field: `${station.id}.landmark`, message });
    }
    for (const sourceId of station.sources.filter((id) => isUnknown(id, sources.value))) {
      const message = `sources.yaml has no source with id=${sourceId}`;
      problems.push({ file, field: `${station.id}.sources`, message });
    }
  }
  return problems;
}

/** Returns the problems that span fields of a site's `layout`: `{ config, stations, sources }`. */
export function findLayoutProblems(layout) {
  return [
    ...findMissingTourFields(layout.config),
    ...findPointsOutsideBounds(layout),
    ...findDuplicateValues(layout),
    ...findCloseStations(layout.stations),
    ...findUnknownReferences(layout),
  ];
}
