import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill, TabHeader } from '../../components';
import { useDateFormatter } from '../../i18n/dates';
import { OfflineBanner } from '../../queryStates/OfflineBanner';
import { useAcademy } from '../../session/account';
import { useIsLive } from '../../session/liveUpdates';
import { getDayQueryOptions } from './status/dayQuery';

type Props = { date: string };

export function HomeHeader({ date }: Props): ReactElement {
  const { t } = useTranslation();
  const academy = useAcademy();
  const { formatLongDate } = useDateFormatter(academy.utcOffset);
  const isLive = useIsLive();
  return (
    <TabHeader
      overline={academy.name}
      title={formatLongDate(date)}
      action={isLive && <Pill tone="success" icon="radio" label={t('attendance.live')} testID="live-pill" />}
    />
  );
}

/** A separate component, because `dataUpdatedAt` changes with every saved mark. */
export function HomeOfflineBanner({ date }: Props): ReactElement {
  const { dataUpdatedAt } = useQuery({ ...getDayQueryOptions(date), enabled: false });
  return <OfflineBanner updatedAt={dataUpdatedAt} />;
}
