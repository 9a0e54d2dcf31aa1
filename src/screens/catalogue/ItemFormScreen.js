import { useRef } from 'react';
import { useDispatch } from 'react-redux';
import Footer from '../../components/page/Footer.js';
import FormField from '../../components/forms/FormField.js';
import { TrashIcon } from '../../components/display/icons.js';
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
import { priceToText, shorten } from '../../utils/format.js';
import AbsentPage from '../common/AbsentPage.js';
import Page from '../common/Page.js';
import useAttempt from '../common/useAttempt.js';
import useLeaveGuard from '../common/useLeaveGuard.js';
import CodeField from './CodeField.js';
import MoreCodesEditor from './MoreCodesEditor.js';
import PhotoEditor from './PhotoEditor.js';
import useMoreCodes from './useMoreCodes.js';
import useStrayCodes from './useStrayCodes.js';

function ItemForm({ item, navigation, params }) {
  const dispatch = useDispatch();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const money = useMoney();
  const photo = usePhotoDraft();
  const stored = item ?? { barcode: params.barcode, price: null, codes: [] };
  const initial = {
    ...Object.fromEntries(
      Object.keys(ITEM_FIELDS).map(field => [field, stored[field] ?? '']),
    ),
    price: priceToText(stored.price, money.decimals),
  };
  const form = useFieldsForm(ITEM_FIELDS, initial, {
    editing: item,
    context: money,
  });
  const moreCodes = useMoreCodes(stored.codes);
  useStrayCodes(form, moreCodes);
  const allowLeaving = useLeaveGuard(
    form.formState.isDirty || moreCodes.isDirty || photo.draft !== undefined,
  );

  /** Asks about each code that another item has. */
  async function mayShare(codes) {
    for (const code of codes) {
      const name = await dispatch(barcodeOwner(code, item?.id));
      const warning = {
        title: t('item.duplicateTitle'),
        text: `${shorten(code)}\n\n${t('item.duplicateText', { name })}`,
        yes: t('item.saveAnyway'),
      };
      if (name && !(await confirm(warning))) {
        return false;
      }
    }
    return true;
  }

  const save = form.submit(async values => {
    const codes = await moreCodes.readChanges(form.getValues('barcode'));
    if (!codes) {
      return;
    }
    if (await mayShare([values.barcode, ...codes.added].filter(Boolean))) {
      await dispatch(saveItem(item?.id, values, { photo: photo.draft, codes }));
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
        <CodeField form={form} name="barcode" next="sku" />
        <MoreCodesEditor codes={moreCodes} />
        <CodeField form={form} name="sku" next="notes" />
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
