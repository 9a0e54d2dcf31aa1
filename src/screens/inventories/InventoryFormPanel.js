import { useDispatch } from 'react-redux';
import FormField from '../../components/forms/FormField.js';
import Message from '../../components/feedback/Message.js';
import Panel from '../../components/overlays/Panel.js';
import Pill from '../../components/controls/Pill.js';
import useFieldsForm from '../../components/forms/useFieldsForm.js';
import { t } from '../../i18n/index.js';
import { INVENTORY_FIELDS } from '../../rules/fields.js';
import {
  addInventory,
  editInventory,
} from '../../store/inventories/inventories.js';

/** Renames `inventory`, or with none makes a new one and closes with its id. */
export default function InventoryFormPanel({ inventory, close }) {
  const dispatch = useDispatch();
  const initial = {
    name: inventory?.name ?? '',
    location: inventory?.location ?? '',
  };
  const form = useFieldsForm(INVENTORY_FIELDS, initial, { editing: inventory });
  const save = form.submit(async values =>
    close(
      await dispatch(
        inventory ? editInventory(inventory.id, values) : addInventory(values),
      ),
    ),
  );
  return (
    <Panel
      title={t(inventory ? 'inventories.rename' : 'inventories.new')}
      onClose={close}
    >
      <FormField
        form={form}
        name="name"
        next="location"
        label={t('item.name')}
        placeholder={t('inventories.nameExample')}
        autoFocus
      />
      <FormField
        form={form}
        name="location"
        label={t('inventories.location')}
        enterKeyHint="done"
        onSubmitEditing={save}
      />
      <Message text={form.failure} />
      <Pill
        title={t(inventory ? 'common.save' : 'inventories.start')}
        busy={form.busy}
        onPress={save}
      />
    </Panel>
  );
}
