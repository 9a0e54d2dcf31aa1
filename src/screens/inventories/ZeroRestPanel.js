import AppText from '../../components/display/AppText.js';
import useTask from '../../components/forms/useTask.js';
import Panel from '../../components/overlays/Panel.js';
import { t } from '../../i18n/index.js';
import { countRestAsZero } from '../../store/inventories/longWrites.js';
import { layout } from '../../theme/index.js';
import { counting } from '../../utils/describe.js';
import { LongWriteButtons, useLongWrite } from './LongWrite.js';

/** Asks, counts the `rest` (a `countRest`) as zero, and closes with the number of lines that it wrote. */
export default function ZeroRestPanel({ inventoryId, rest, close }) {
  const task = useTask();
  const write = useLongWrite(close);
  const save = () =>
    task.run(() => write.run(watch => countRestAsZero(inventoryId, watch)));
  return (
    <Panel title={t('zeroRest.question')} onClose={write.cancel}>
      <AppText style={layout.centredText}>
        {counting('zeroRest.text', rest.items)}
      </AppText>
      {rest.expected > 0 && (
        <AppText kind="strong" style={layout.centredText}>
          {counting('zeroRest.expected', rest.expected)}
        </AppText>
      )}
      <LongWriteButtons
        write={write}
        failure={task.error}
        title={t('zeroRest.yes')}
        busy={task.busy}
        onPress={save}
      />
    </Panel>
  );
}
