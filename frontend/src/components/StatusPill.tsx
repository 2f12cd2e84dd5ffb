import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tone } from '../theme';
import type { IconName } from './Icon';
import { Pill } from './Pill';

export const statusAppearance = {
  arrived: { tone: 'success', icon: 'check' },
  left: { tone: 'brand', icon: 'log-out' },
  late: { tone: 'warning', icon: 'clock' },
  absent: { tone: 'danger', icon: 'x' },
  notPresent: { tone: 'neutral', icon: 'minus' },
  scheduled: { tone: 'action', icon: 'clock' },
  sent: { tone: 'success', icon: 'check' },
  failed: { tone: 'danger', icon: 'x' },
  cancelled: { tone: 'neutral', icon: 'minus' },
} as const satisfies Record<string, { tone: Tone; icon: IconName }>;

type Props = { status: keyof typeof statusAppearance };

export function StatusPill({ status }: Props): ReactElement {
  const { t } = useTranslation();
  return <Pill label={t(`common.status.${status}`)} {...statusAppearance[status]} />;
}
