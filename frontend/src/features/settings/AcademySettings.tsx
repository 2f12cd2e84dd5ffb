import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup } from '../../components';
import { useAcademy, useCurrentStaff } from '../../session/account';
import { formatSenderNumber } from './formatSenderNumber';

export function AcademySettings(): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'settings.academy' });
  const { role } = useCurrentStaff();
  const academy = useAcademy();
  return (
    <RowGroup title={t('title')} footnote={t(`footnotes.${role}`)}>
      <Row
        icon="clock"
        label={t('sendingWindow')}
        value={`${academy.sendWindowStart} – ${academy.sendWindowEnd}`}
      />
      <Row icon="calendar" label={t('weekendSending')} value={t(academy.weekendSending ? 'on' : 'off')} />
      <Row icon="image" label={t('mms')} value={t(academy.mmsEnabled ? 'subscribed' : 'notSubscribed')} />
      <Row icon="phone" label={t('senderNumber')} value={formatSenderNumber(academy.senderNumber)} />
      <Row
        icon="globe"
        label={t('timeZone')}
        value={academy.timezone === 'Asia/Seoul' ? t('seoul') : academy.timezone}
      />
    </RowGroup>
  );
}
