import EmptyState from '../../components/feedback/EmptyState.js';
import { TrashIcon } from '../../components/display/icons.js';
import Waiting from '../../components/feedback/Waiting.js';
import Page from './Page.js';

/** Stands in for a screen whose record is loading, unreadable, or deleted (`data` is null). */
export default function AbsentPage({ title, query, gone }) {
  return (
    <Page title={title}>
      {query.data === null ? (
        <EmptyState icon={TrashIcon} title={gone} />
      ) : (
        <Waiting {...query} />
      )}
    </Page>
  );
}
