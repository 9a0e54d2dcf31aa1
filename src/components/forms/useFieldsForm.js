import { yupResolver } from '@hookform/resolvers/yup';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { formSchema } from '../../utils/formSchema.js';
import useTask from './useTask.js';

/**
 * A form over readers from src/rules. When `editing`, only the fields that the user changed are
 * checked and saved, so a change that synced in meanwhile is not overwritten.
 */
export default function useFieldsForm(
  readers,
  initial,
  { editing, context } = {},
) {
  const opened = useRef(initial).current;
  const isUntouched = (name, typed) =>
    Boolean(editing) && typed === opened[name];
  const form = useForm({
    defaultValues: opened,
    resolver: yupResolver(formSchema(readers, context, isUntouched)),
  });
  const task = useTask();

  const read = typed =>
    Object.fromEntries(
      Object.keys(readers)
        .filter(name => !isUntouched(name, typed[name]))
        .map(name => [name, readers[name](typed[name], context)]),
    );

  return {
    ...form,
    busy: task.busy,
    failure: task.error,
    /** A press handler that gives `save` the values as they are stored. */
    submit: save => () =>
      task.run(form.handleSubmit(typed => save(read(typed)))),
  };
}
