import type { TFunction } from 'i18next';

import { formatPhone } from '../../rules/phone';
import type { DraftRecipient } from './draft/mergeRecipients';

type LabelFields = Pick<DraftRecipient, 'phone' | 'name' | 'studentNames'>;

/** Accepts a draft recipient, a preview recipient or a history row. */
export function formatRecipientLabel({ phone, name, studentNames }: LabelFields, t: TFunction): string {
  if (studentNames.length === 0) return name || formatPhone(phone);
  return t('recipients.guardianLabel', {
    students: studentNames.join(', '),
    guardian: name || t('recipients.unnamedGuardian'),
  });
}
