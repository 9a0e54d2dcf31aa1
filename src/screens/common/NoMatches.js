import EmptyState from '../../components/feedback/EmptyState.js';
import { t } from '../../i18n/index.js';

export default function NoMatches({ children }) {
  return (
    <EmptyState title={t('search.noneTitle')} text={t('search.noneText')}>
      {children}
    </EmptyState>
  );
}
