import { yupResolver } from '@hookform/resolvers/yup';
import { useFieldArray, useForm } from 'react-hook-form';
import { array, object } from 'yup';
import { t } from '../../i18n/index.js';
import { CODE_FIELDS } from '../../rules/fields.js';
import { codeChanges, firstRepeat } from '../../rules/moreCodes.js';
import { formSchema } from '../../utils/formSchema.js';

const resolver = yupResolver(
  object({ codes: array(formSchema(CODE_FIELDS, null, () => false)) }),
);

const asTyped = ({ code = '', packSize }) => ({
  code,
  packSize: String(packSize ?? ''),
});

const asStored = typed => ({
  code: CODE_FIELDS.code(typed.code),
  packSize: CODE_FIELDS.packSize(typed.packSize),
});

/** The item form's rows of more codes. `stored` is the list as the form opened. */
export default function useMoreCodes(stored) {
  const form = useForm({
    defaultValues: { codes: stored.map(asTyped) },
    resolver,
  });
  const rows = useFieldArray({ control: form.control, name: 'codes' });

  function refuse(place, message) {
    form.setError(`codes.${place}.code`, { message }, { shouldFocus: true });
    return null;
  }

  function changesOf(entries, barcode) {
    const blank = entries.findIndex(({ code, packSize }) => !code && packSize);
    if (blank >= 0) {
      return refuse(blank, t('errors.codeRequired'));
    }
    const repeat = firstRepeat(
      barcode,
      entries.map(({ code }) => code),
    );
    if (repeat >= 0) {
      return refuse(repeat, t('errors.codeRepeated'));
    }
    return codeChanges(
      stored,
      entries.filter(({ code }) => code),
    );
  }

  return {
    form,
    rows: rows.fields,
    isDirty: form.formState.isDirty,
    add: code => rows.append(asTyped({ code }), { shouldFocus: !code }),
    remove: rows.remove,
    typedCodes: () => form.getValues('codes').map(({ code }) => code),
    /** Resolves to `codeChanges`, or to null once it has shown what is wrong. */
    async readChanges(barcode) {
      let changes = null;
      await form.handleSubmit(({ codes }) => {
        changes = changesOf(codes.map(asStored), barcode);
      })();
      return changes;
    },
  };
}
