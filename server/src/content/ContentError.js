/** Reports content that an editor has to correct. `problems` is `[{ file, field, message }]`. */
class ContentError extends Error {
  name = 'ContentError';

  constructor(problems) {
    super(problems.map(formatProblem).join('\n'));
    this.problems = problems;
  }
}

function formatProblem({ file, field, message }) {
  return field ? `${file}: field=${field}: ${message}` : `${file}: ${message}`;
}

/** Throws one ContentError that lists all of `problems` by file, unless there are none. */
export function assertNoProblems(problems) {
  if (problems.length > 0) {
    throw new ContentError(
      problems.toSorted((first, second) => first.file.localeCompare(second.file)),
    );
  }
}

/** Prints a ContentError without a stack trace and sets exit code 1. Rethrows other errors. */
export function reportContentError(error) {
  if (!(error instanceof ContentError)) {
    throw error;
  }
  console.error(`${error.message}\n\nProblems: ${error.problems.length}. Nothing was written.`);
  process.exitCode = 1;
}
