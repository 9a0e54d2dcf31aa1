import Toggle from '../../components/controls/Toggle.js';
import { saveSettings, useSettings } from '../../store/app/workspace.js';
import useAttempt from '../common/useAttempt.js';

export default function ContinuousToggle(props) {
  const attempt = useAttempt();
  return (
    <Toggle
      value={useSettings().continuousScan}
      onChange={continuousScan => attempt(saveSettings({ continuousScan }))}
      {...props}
    />
  );
}
