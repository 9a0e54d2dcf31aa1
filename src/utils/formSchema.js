import { object, string } from 'yup';
import { errorText } from '../i18n/index.js';

/** Runs a reader from src/rules without throwing: `{ value }`, or `{ error }` as a message. */
export function tryReading(read, ...args) {
  try {
    return { value: read(...args) };
  } catch (error) {
    return { error: errorText(error) };
  }
}

/** A schema that accepts a field when its reader does. `isUntouched` fields are not checked. */
export function formSchema(readers, context, isUntouched) {
  const rules = Object.entries(readers).map(([name, read]) => [
    name,
    string().test((typed, { createError }) => {
      const { error } = isUntouched(name, typed)
        ? {}
        : tryReading(read, typed, context);
      // A function, so that yup takes no `${…}` in the user's text for a placeholder.
      return error ? createError({ message: () => error }) : true;
    }),
  ]);
  return object(Object.fromEntries(rules));
}
