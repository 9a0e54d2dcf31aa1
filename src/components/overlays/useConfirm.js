import { useCallback } from 'react';
import { t } from '../../i18n/index.js';
import { layout } from '../../theme/index.js';
import AppText from '../display/AppText.js';
import { useOverlay } from './Overlays.js';
import Panel from './Panel.js';
import LatePill from '../controls/LatePill.js';
import Pill from '../controls/Pill.js';
import PillRow from '../controls/PillRow.js';

/** `confirm({ title, text, yes, no, danger })` resolves to whether the user chose `yes`. */
export default function useConfirm() {
  const open = useOverlay();
  return useCallback(
    async ({ title, text, yes, no = t('common.cancel'), danger }) => {
      const YesPill = danger ? LatePill : Pill;
      const dialog = close => (
        <Panel title={title} onClose={close}>
          <AppText style={layout.centredText}>{text}</AppText>
          <PillRow>
            <Pill look="outlined" title={no} onPress={() => close(false)} />
            <YesPill
              look={danger ? 'danger' : 'filled'}
              title={yes}
              onPress={() => close(true)}
            />
          </PillRow>
        </Panel>
      );
      return Boolean(await open(dialog, { dialog: true }));
    },
    [open],
  );
}
