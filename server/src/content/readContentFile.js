import { isUtf8 } from 'node:buffer';
import { existsSync, readFileSync } from 'node:fs';

import * as v from 'valibot';
import { parse } from 'yaml';

/** Returns the field of a valibot issue, such as `castillo.lat`. A list item is named by its id. */
function getFieldName(issue) {
  return issue.path
    ?.map(({ type, key, value }) => (type === 'array' ? (value?.id ?? key) : key))
    .join('.');
}

/** Decodes UTF-8 to the same text whatever its byte-order mark, line endings or Unicode form. */
function decodeText(bytes) {
  return new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n').normalize('NFC');
}

/** Returns the bytes of `file`, or appends to `problems` and returns null when it is missing. */
export function readContentBytes(file, problems) {
  if (!existsSync(file)) {
    problems.push({ file, message: 'missing file' });
    return null;
  }
  return readFileSync(file);
}

/**
 * Reads a YAML or JSON `file` and appends every violation of `schema` to `problems`.
 * Returns `{ file, value }`. `value` is null when a field is missing or has the wrong type;
 * otherwise it is returned even with problems, so that later checks report theirs in the same run.
 */
export function readContentFile(file, schema, problems) {
  const bytes = readContentBytes(file, problems);
  if (!bytes) {
    return { file, value: null };
  }
  if (!isUtf8(bytes)) {
    problems.push({ file, message: 'invalid encoding; save the file as UTF-8' });
    return { file, value: null };
  }

  let input;
  try {
    input = parse(decodeText(bytes));
  } catch (error) {
    // The first line gives the cause and the position; the rest quotes the source.
    problems.push({ file, message: `invalid syntax: ${error.message.split(':\n')[0]}` });
    return { file, value: null };
  }

  const result = v.safeParse(schema, input);
  for (const issue of result.issues ?? []) {
    problems.push({ file, field: getFieldName(issue), message: issue.message });
  }
  return { file, value: result.typed ? result.output : null };
}
