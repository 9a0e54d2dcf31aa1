import { useSelector } from 'react-redux';
import { countContents } from '../../db/syncing/guestReads.js';
import useQuery from '../queries/useQuery.js';
import { read } from './workspace.js';

export {
  offerInstall,
  reloadApp,
  useInstallation,
} from '../../device/installation';

const readContents = read(countContents);

/** Whether this device holds something that no server has, and that none is about to get. */
export function useHoldsOnlyCopy() {
  const { data } = useQuery(readContents, { ignoreLines: true });
  return useSelector(({ account }) =>
    account.signedIn
      ? account.pending > 0 && account.error !== null
      : data?.items > 0 || data?.inventories > 0,
  );
}
