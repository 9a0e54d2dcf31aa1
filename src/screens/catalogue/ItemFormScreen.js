import { useEffect, useRef } from 'react';
import { useDispatch } from 'react-redux';
import { VERBATIM } from '../../components/forms/Field.js';
import Footer from '../../components/page/Footer.js';
import FormField from '../../components/forms/FormField.js';
import IconButton from '../../components/controls/IconButton.js';
import { ScanBarcodeIcon, TrashIcon } from '../../components/display/icons.js';
import Pill from '../../components/controls/Pill.js';
import PriceField from '../../components/forms/PriceField.js';
import ScrollBody from '../../components/page/ScrollBody.js';
import useConfirm from '../../components/overlays/useConfirm.js';
import useFieldsForm from '../../components/forms/useFieldsForm.js';
import { t } from '../../i18n/index.js';
import { ITEM_FIELDS } from '../../rules/fields.js';
import {
  barcodeOwner,
  removeItem,
  saveItem,
  useItem,
} from '../../store/catalogue/items.js';
import { usePhotoDraft } from '../../store/catalogue/photos.js';
import { useMoney } from '../../store/app/workspace.js';
import { priceToText } from '../../utils/format.js';
import AbsentPage from '../common/AbsentPage.js';
import Page from '../common/Page.js';
import useAttempt from '../common/useAttempt.js';
import useLeaveGuard from '../common/useLeaveGuard.js';
import PhotoEditor from './PhotoEditor.js';

function ItemForm({ item, navigation, params }) {
  const dispatch = useDispatch();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const money = useMoney();
  const photo = usePhotoDraft();
  const initial = {
    name: item?.name ?? '',
    price: priceToText(item?.price ?? null, money.decimals),
    barcode: item?.barcode ?? params.barcode ?? '',
    sku: item?.sku ?? '',
    notes: item?.notes ?? '',
  };
  const form = useFieldsForm(ITEM_FIELDS, initial, {
    editing: item,
    context: money,
  });
  const allowLeaving = useLeaveGuard(
    form.formState.isDirty || photo.draft !== undefined,
  );

  const { setValue } = form;
  const { scanned } = params;
  useEffect(() => {
    if (scanned) {
      setValue(scanned.field, scanned.code, {
        shouldDirty: true,
        shouldValidate: true,
      });
    }
  }, [scanned, setValue]);

  const save = form.submit(async values => {
    const owner =
      values.barcode &&
      (await dispatch(barcodeOwner(values.barcode, item?.id)));
    const warning = {
      title: t('item.duplicateTitle'),
      text: t('item.duplicateText', { name: owner }),
      yes: t('item.saveAnyway'),
    };
    if (!owner || (await confirm(warning))) {
      await dispatch(saveItem(item?.id, values, photo.draft));
      allowLeaving();
      navigation.goBack();
    }
  });

  async function remove() {
    const question = {
      title: t('item.deleteTitle'),
      text: t('item.deleteText', { name: item.name }),
      yes: t('common.delete'),
      danger: true,
    };
    if (await confirm(question)) {
      await attempt(async () => {
        await dispatch(removeItem(item.id));
        allowLeaving();
        navigation.popToTop();
      });
    }
  }

  const codeField = (field, next) => (
    <FormField
      form={form}
      name={field}
      next={next}
      label={t(`item.${field}`)}
      {...VERBATIM}
      trailing={
        <IconButton
          icon={ScanBarcodeIcon}
          label={t(`item.scan.${field}`)}
          onPress={() => navigation.navigate('FieldScanner', { field })}
        />
      }
    />
  );

  return (
    <Page
      title={t(item ? 'item.editTitle' : 'item.newTitle')}
      actions={
        item
          ? [{ icon: TrashIcon, label: t('item.delete'), onPress: remove }]
          : []
      }
    >
      <ScrollBody>
        <FormField
          form={form}
          name="name"
          next="price"
          label={t('item.name')}
          autoFocus={!item}
        />
        <PriceField form={form} money={money} next="barcode" />
        {codeField('barcode', 'sku')}
        {codeField('sku', 'notes')}
        <FormField form={form} name="notes" label={t('item.notes')} multiline />
        <PhotoEditor photo={photo} item={item} />
      </ScrollBody>
      <Footer error={form.failure}>
        <Pill
          look="outlined"
          title={t('common.cancel')}
          onPress={() => navigation.goBack()}
        />
        <Pill title={t('common.save')} busy={form.busy} onPress={save} />
      </Footer>
    </Page>
  );
}

export default function ItemFormScreen({ navigation, route: { params } }) {
  const query = useItem(params.itemId);
  // The form keeps the item as it was opened, so a sync never wipes what is being typed.
  const opened = useRef(null);
  opened.current ??= query.data;

  if (params.itemId && !opened.current) {
    return (
      <AbsentPage
        title={t('item.editTitle')}
        query={query}
        gone={t('errors.itemGone')}
      />
    );
  }
  return (
    <ItemForm item={opened.current} navigation={navigation} params={params} />
  );
}
