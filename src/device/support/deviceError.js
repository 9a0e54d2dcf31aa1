/** An expected failure; callers choose their message by its code. */
export function deviceError(code, cause) {
  return Object.assign(new Error(code), { code, cause });
}

/** Runs the task, and reports any failure of it under the given code. */
export async function failingAs(code, task) {
  try {
    return await task();
  } catch (cause) {
    throw deviceError(code, cause);
  }
}

/** For work such as tidying up, whose failure must not hide the main result. */
export function ignoreFailure() {}
