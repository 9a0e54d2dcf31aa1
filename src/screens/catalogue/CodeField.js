import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import IconButton from '../../components/controls/IconButton.js';
import { ScanBarcodeIcon } from '../../components/display/icons.js';
import { VERBATIM } from '../../components/forms/Field.js';
import FormField from '../../components/forms/FormField.js';
import { t } from '../../i18n/index.js';

/** A field of the item form that a scan can fill. It holds a code of the `kind` 'barcode' or 'sku'. */
export default function CodeField({
  form,
  name,
  kind = name,
  label = t(`item.${kind}`),
  scanLabel = t(`item.scan.${kind}`),
  next,
}) {
  const navigation = useNavigation();
  const { scanned, scanFor } = useRoute().params;
  const { setValue } = form;

  useEffect(() => {
    if (scanned && scanFor === name) {
      setValue(name, scanned.code, { shouldDirty: true, shouldValidate: true });
      navigation.setParams({ scanned: null });
    }
  }, [name, navigation, scanFor, scanned, setValue]);

  function scan() {
    navigation.setParams({ scanFor: name });
    navigation.navigate('FieldScanner', { field: kind });
  }

  return (
    <FormField
      form={form}
      name={name}
      next={next}
      label={label}
      takesScan
      {...VERBATIM}
      trailing={
        <IconButton icon={ScanBarcodeIcon} label={scanLabel} onPress={scan} />
      }
    />
  );
}
