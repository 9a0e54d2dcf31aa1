import { yupResolver } from '@hookform/resolvers/yup';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { number, object } from 'yup';
import AppText from '../../components/display/AppText.js';
import Card from '../../components/display/Card.js';
import Dropdown from '../../components/forms/Dropdown.js';
import Footer from '../../components/page/Footer.js';
import Pill from '../../components/controls/Pill.js';
import RadioRow from '../../components/controls/RadioRow.js';
import ScrollBody from '../../components/page/ScrollBody.js';
import { t } from '../../i18n/index.js';
import { ITEM_FIELDS } from '../../rules/fields.js';
import { shorten } from '../../utils/format.js';
import ImportPreview from './ImportPreview.js';

// The picker takes a null value for "nothing chosen yet".
const UNMAPPED = -1;
const RULES = ['update', 'skip'];

const schema = object({
  mapping: object({
    name: number().required(() => t('import.nameColumnRequired')),
  }),
});

/** The mapping, its preview and the duplicate rule. `onRun` gets `{ mapping, duplicateRule }`. */
export default function ImportChoices({
  source,
  choices,
  error,
  onRun,
  onPickAnother,
}) {
  const { control, handleSubmit, formState } = useForm({
    defaultValues: choices ?? {
      mapping: source.mapping,
      duplicateRule: 'update',
    },
    resolver: yupResolver(schema),
  });
  const mapping = useWatch({ control, name: 'mapping' });
  const missingName = formState.errors.mapping?.name?.message;
  const columns = [
    { value: UNMAPPED, label: t('import.noColumn') },
    ...source.columns.map(({ index, header, sample }) => ({
      value: index,
      label: [
        header || t('import.column', { number: index + 1 }),
        sample && `(${shorten(sample)})`,
      ]
        .filter(Boolean)
        .join(' '),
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
          <AppText kind="note">{t('import.mappingText')}</AppText>
          {Object.keys(ITEM_FIELDS).map(name => (
            <Controller
              key={name}
              control={control}
              name={`mapping.${name}`}
              render={({ field }) => (
                <Dropdown
                  label={t(`item.${name}`)}
                  options={columns}
                  value={field.value ?? UNMAPPED}
                  onChange={index =>
                    field.onChange(index === UNMAPPED ? null : index)
                  }
                />
              )}
            />
          ))}
        </Card>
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
        {mapping.name !== null && (
          <ImportPreview source={source} mapping={mapping} />
        )}
      </ScrollBody>
      <Footer error={missingName ?? error}>
        <Pill
          look="outlined"
          title={t('import.anotherFile')}
          onPress={onPickAnother}
        />
        <Pill
          title={t('import.run')}
          onPress={handleSubmit(values => onRun(values))}
        />
      </Footer>
    </>
  );
}
