import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../api/connection';
import { getErrorMessage } from '../../api/errors';
import { EmptyState, ErrorState, NoResultsState, SkeletonList, statusAppearance } from '../../components';
import { createNameMatcher } from '../../rules/nameSearch';
import type { Roster } from './roster';
import type { ListView } from './useListView';

type Props = Pick<ListView, 'criteria' | 'updateCriteria'> & {
  roster: Roster | undefined;
  error: Error | null;
  onRetry: () => void;
};

export function EmptyList({ roster, error, criteria, updateCriteria, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const query = criteria.query.trim();

  if (!roster) {
    if (!isOnline) return <ErrorState isOffline onRetry={onRetry} />;
    return error ? <ErrorState message={getErrorMessage(error)} onRetry={onRetry} /> : <SkeletonList />;
  }

  if (roster.all.length === 0) {
    return (
      <EmptyState
        icon="users"
        title={t('attendance.empty.noStudentsTitle')}
        message={t('attendance.empty.noStudentsMessage')}
      />
    );
  }

  if (query !== '') {
    const matchesQuery = createNameMatcher(query);
    const count = roster.all.filter(({ name }) => matchesQuery(name)).length;
    if (count === 0) return <NoResultsState query={query} onClear={() => updateCriteria({ query: '' })} />;
    return (
      <EmptyState
        icon="search"
        title={t('attendance.empty.otherMatchesTitle')}
        message={t('attendance.empty.otherMatchesMessage', { count, query })}
        action={{
          label: t('attendance.empty.searchAll'),
          onPress: () => updateCriteria({ scope: 'all', status: null }),
        }}
      />
    );
  }

  if (criteria.status !== null && roster[criteria.scope].length > 0) {
    return (
      <EmptyState
        icon="filter"
        tone={statusAppearance[criteria.status].tone}
        title={t(`attendance.empty.filter.${criteria.status}`)}
        action={{ label: t('attendance.empty.clearFilter'), onPress: () => updateCriteria({ status: null }) }}
      />
    );
  }

  return (
    <EmptyState
      icon="coffee"
      title={t('attendance.empty.noClassTitle')}
      message={t('attendance.empty.noClassMessage')}
      action={{
        label: t('attendance.empty.showAll'),
        onPress: () => updateCriteria({ scope: 'all', status: null }),
      }}
    />
  );
}
