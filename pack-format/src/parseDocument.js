import * as v from 'valibot';

export class PackFormatError extends Error {
  name = 'PackFormatError';
}

/** Validates `input`, or throws a PackFormatError that names `documentName` and the field. */
export function parseDocument(documentName, schema, input) {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (!result.success) {
    const [issue] = result.issues;
    const fieldPath = v.getDotPath(issue) ?? '(root)';
    throw new PackFormatError(`${documentName}: field=${fieldPath}: ${issue.message}`);
  }
  return result.output;
}

/** Decodes JSON `text`, or throws a PackFormatError that names `documentName`. */
export function parseJson(documentName, text) {
  // Trimming removes a byte order mark, which JSON.parse refuses.
  return parseDocument(documentName, v.pipe(v.string(), v.trim(), v.parseJson()), text);
}
