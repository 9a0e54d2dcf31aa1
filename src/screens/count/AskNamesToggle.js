import { useRef } from 'react';
import Toggle from '../../components/controls/Toggle.js';
import { t } from '../../i18n/index.js';
import { setAsksNames, useAsksNames } from '../../store/count/scanning.js';
import useAttempt from '../common/useAttempt.js';

/** The way back from "stop asking". Someone who never chose that does not see it. */
export default function AskNamesToggle({ inventoryId }) {
  const attempt = useAttempt();
  const asksNames = useAsksNames(inventoryId);
  const wasOff = useRef(false);
  wasOff.current ||= asksNames === false;
  return (
    wasOff.current && (
      <Toggle
        label={t('quickCreate.askNames')}
        value={asksNames}
        onChange={asks => attempt(setAsksNames(inventoryId, asks))}
      />
    )
  );
}
