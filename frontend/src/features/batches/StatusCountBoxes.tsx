import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StatusCounts } from '../../api/generated/types.gen';
import { CountBox, CountBoxRow, statusAppearance } from '../../components';
import { COUNTED_STATUSES } from './batchRules';

type Props = {
  /** Undefined while the counts are unknown. */
  counts: StatusCounts | undefined;
  scheduledLabel: string;
};

export function StatusCountBoxes({ counts, scheduledLabel }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <CountBoxRow>
      {COUNTED_STATUSES.map((status) => (
        <CountBox
          key={status}
          count={counts?.[status]}
          label={status === 'scheduled' ? scheduledLabel : t(`common.status.${status}`)}
          tone={statusAppearance[status].tone}
        />
      ))}
    </CountBoxRow>
  );
}
