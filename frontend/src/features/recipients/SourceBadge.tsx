import type { ReactElement } from 'react';

import type { RecipientSource } from '../../api/generated/types.gen';
import { IconBadge, type IconName } from '../../components';
import type { Tone } from '../../theme';

const SOURCE_ICONS: Record<RecipientSource, IconName> = {
  guardian: 'users',
  contact: 'book',
  manual: 'hash',
};

type Props = { source: RecipientSource; tone?: Tone };

export function SourceBadge({ source, tone = 'neutral' }: Props): ReactElement {
  return <IconBadge icon={SOURCE_ICONS[source]} tone={tone} />;
}
