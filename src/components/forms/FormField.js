import { useController } from 'react-hook-form';
import { t } from '../../i18n/index.js';
import Field from './Field.js';

/** The props of a field whose Enter key leads to the next. */
export const enterMovesOn = focusNext => ({
  enterKeyHint: 'next',
  // Over a number pad, iOS would word this key in English.
  inputAccessoryViewButtonLabel: t('common.next'),
  submitBehavior: 'submit',
  blurOnSubmit: false,
  onSubmitEditing: focusNext,
});

/** A field of a `useFieldsForm` form. Enter moves on to the field named `next`. */
export default function FormField({ form, name, next, ...props }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const moveOn = next && enterMovesOn(() => form.setFocus(next));
  return (
    <Field
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...moveOn}
      {...props}
    />
  );
}
