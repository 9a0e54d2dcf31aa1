import MenuRow from '../../components/controls/MenuRow.js';
import { useOverlay } from '../../components/overlays/Overlays.js';
import Panel from '../../components/overlays/Panel.js';

/**
 * `showMenu({ title, top, rows })` lists the rows that are not false, and runs the chosen one's
 * `action` once the sheet has gone.
 */
export default function useMenu() {
  const open = useOverlay();
  return async ({ title, top, rows }) => {
    const chosen = await open(close => (
      <Panel title={title} onClose={close}>
        {top}
        {rows.filter(Boolean).map(({ action, ...row }) => (
          <MenuRow key={row.title} {...row} onPress={() => close(action)} />
        ))}
      </Panel>
    ));
    await chosen?.();
  };
}
