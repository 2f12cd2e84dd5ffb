import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardRow } from '../../../components';
import { CheckboxRow } from '../picker/CheckboxRow';
import type { ContactOption } from './contactOptions';

type Props = {
  option: ContactOption;
  isSelected: boolean;
  isFirst: boolean;
  isLast: boolean;
  onToggle: (phone: string, name: string) => void;
};

export const ContactRow = memo(function ContactRow({
  option: { name, displayNumber, phone },
  isSelected,
  isFirst,
  isLast,
  onToggle,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <CardRow isFirst={isFirst} isLast={isLast}>
      <CheckboxRow
        title={name || t('recipients.contactPicker.noName')}
        description={displayNumber}
        disabledReason={phone === null ? t('recipients.contactPicker.notMobile') : undefined}
        state={isSelected}
        onPress={() => phone !== null && onToggle(phone, name)}
      />
    </CardRow>
  );
});
