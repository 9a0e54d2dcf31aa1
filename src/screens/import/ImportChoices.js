import { yupResolver } from '@hookform/resolvers/yup';
import { Controller, useController, useForm } from 'react-hook-form';
import { mixed } from 'yup';
import AppText from '../../components/display/AppText.js';
import Card from '../../components/display/Card.js';
import Dropdown from '../../components/forms/Dropdown.js';
import Footer from '../../components/page/Footer.js';
import Pill from '../../components/controls/Pill.js';
import RadioRow from '../../components/controls/RadioRow.js';
import ScrollBody from '../../components/page/ScrollBody.js';
import FormField from '../../components/forms/FormField.js';
import { errorText, t } from '../../i18n/index.js';
import { INVENTORY_FIELDS } from '../../rules/fields.js';
import { MAX_LENGTH } from '../../rules/limits.js';
import { mappingFault } from '../../store/spreadsheets/importFiles.js';
import { shorten } from '../../utils/format.js';
import { formSchema } from '../../utils/formSchema.js';
import ImportPreview, { fieldTitle } from './ImportPreview.js';

// The picker takes a null value for "nothing chosen yet".
const UNMAPPED = -1;
const RULES = ['update', 'skip'];

const schema = formSchema(
  { inventoryName: INVENTORY_FIELDS.name },
  {},
  (_, typed) => typed === undefined,
).shape({
  mapping: mixed().test((mapping, { createError }) => {
    const code = mappingFault(mapping);
    return !code || createError({ message: errorText({ code }) });
  }),
});

function firstChoices({ mapping, asInventory, fileName }) {
  const name = fileName
    .replace(/\.\w+$/, '')
    .slice(0, MAX_LENGTH.inventoryName);
  return asInventory
    ? { mapping, inventoryName: name }
    : { mapping, duplicateRule: 'update' };
}

/** The mapping and its preview. `onRun` gets `{ mapping }` with `duplicateRule` or `inventoryName`. */
export default function ImportChoices({
  source,
  choices,
  error,
  picking,
  onRun,
  onPickAnother,
}) {
  const form = useForm({
    defaultValues: choices ?? firstChoices(source),
    resolver: yupResolver(schema),
  });
  const { control, handleSubmit, formState } = form;
  const {
    field: { value: mapping, onChange: setMapping },
  } = useController({ control, name: 'mapping' });
  const run = handleSubmit(({ inventoryName, ...chosen }) =>
    onRun({
      ...chosen,
      inventoryName: inventoryName && INVENTORY_FIELDS.name(inventoryName),
    }),
  );
  const columns = [
    { value: UNMAPPED, label: t('import.noColumn') },
    ...source.columns.map(({ index, header, sample }) => ({
      value: index,
      label: sample ? `${header} (${shorten(sample)})` : header,
    })),
  ];

  return (
    <>
      <ScrollBody>
        <Card title={source.fileName}>
          {source.otherSheets?.length > 0 && (
            <AppText kind="note" tone="warning">
              {t('import.oneSheet', {
                sheet: source.sheetName,
                others: source.otherSheets.join(', '),
              })}
            </AppText>
          )}
          {source.asInventory && (
            <FormField
              form={form}
              name="inventoryName"
              label={t('import.inventoryName')}
            />
          )}
          {(mapping.barcode ?? mapping.sku) === null && (
            <AppText kind="note" tone="warning">
              {t('import.noCodes')}
            </AppText>
          )}
          <AppText kind="note">{t('import.mappingText')}</AppText>
          {source.fields.map(({ key }) => (
            <Dropdown
              key={key}
              label={fieldTitle(key)}
              options={columns}
              value={mapping[key] ?? UNMAPPED}
              onChange={index =>
                setMapping({
                  ...mapping,
                  [key]: index === UNMAPPED ? null : index,
                })
              }
            />
          ))}
        </Card>
        {!source.asInventory && (
          <Card title={t('import.ruleTitle')}>
            <Controller
              control={control}
              name="duplicateRule"
              render={({ field }) => (
                <RadioRow
                  label={t('import.ruleTitle')}
                  options={RULES.map(value => ({
                    value,
                    title: t(`import.${value}`),
                  }))}
                  value={field.value}
                  onChange={field.onChange}
                />
              )}
            />
          </Card>
        )}
        {!mappingFault(mapping) && (
          <ImportPreview source={source} mapping={mapping} />
        )}
      </ScrollBody>
      <Footer error={formState.errors.mapping?.message ?? error}>
        <Pill
          look="outlined"
          title={t('import.anotherFile')}
          busy={picking}
          onPress={onPickAnother}
        />
        <Pill title={t('import.run')} onPress={run} />
      </Footer>
    </>
  );
}
