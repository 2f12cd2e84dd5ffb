import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../../api/connection';
import { listClassesOptions, listStudentsOptions } from '../../../api/generated/@tanstack/react-query.gen';
import { BackHeader, EmptyState, ErrorState, Screen, SkeletonList } from '../../../components';
import { OfflineBanner } from '../../../queryStates/OfflineBanner';
import { GuardianPicker } from './GuardianPicker';

export function GuardianPickerScreen(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const students = useQuery(listStudentsOptions());
  const classes = useQuery(listClassesOptions());

  if (students.data && classes.data && students.data.length > 0) {
    const banner = <OfflineBanner updatedAt={students.dataUpdatedAt} />;
    return <GuardianPicker students={students.data} classes={classes.data} banner={banner} />;
  }

  function refetchRoster(): void {
    void students.refetch();
    void classes.refetch();
  }

  function renderState(): ReactElement {
    if (students.data?.length === 0) {
      return (
        <EmptyState
          icon="users"
          title={t('recipients.guardianPicker.emptyTitle')}
          message={t('recipients.guardianPicker.emptyMessage')}
        />
      );
    }
    if (!isOnline || students.isError || classes.isError) {
      return <ErrorState isOffline={!isOnline} onRetry={refetchRoster} />;
    }
    return <SkeletonList rowCount={6} />;
  }

  return (
    <Screen header={<BackHeader title={t('recipients.guardianPicker.title')} />} isScrollable>
      {renderState()}
    </Screen>
  );
}
