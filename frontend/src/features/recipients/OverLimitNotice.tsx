import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components';
import { MAX_RECIPIENTS } from './draft/mergeRecipients';

type Props = { excessCount: number };

export function OverLimitNotice({ excessCount }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (excessCount === 0) return null;
  return <Notice tone="danger" message={t('recipients.overLimit', { limit: MAX_RECIPIENTS, excessCount })} />;
}
