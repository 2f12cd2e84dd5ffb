import { addDays } from 'date-fns/addDays';
import { startOfHour } from 'date-fns/startOfHour';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, SegmentedControl } from '../../../components';
import { useLanguage } from '../../../i18n/language';
import { useAcademy } from '../../../session/account';
import { spacing } from '../../../theme';
import { MessageBubble } from '../MessageBubble';
import { useDraftStore } from '../draft/draftStore';
import { NoticeFields } from './NoticeFields';
import { buildNotice, type NoticeInput, type NoticeKind, type NoticeText } from './buildNotice';

type Props = { kind: NoticeKind; onSubmit: (notice: NoticeText) => void };

function createInitialInput(kind: NoticeKind, now: Date): NoticeInput {
  switch (kind) {
    case 'attendance':
      return { kind, status: 'absent', date: now };
    case 'closure':
      return { kind, startDate: now, endDate: null };
    case 'exam':
      return { kind, startsAt: startOfHour(addDays(now, 7)) };
    case 'announcement':
      return { kind, details: '' };
  }
}

export function NoticeForm({ kind, onSubmit }: Props): ReactElement {
  const { t } = useTranslation();
  const academy = useAcademy();
  const [language, setLanguage] = useState(useLanguage());
  const draftNotice = useDraftStore((draft) => draft.notice);
  const [input, setInput] = useState(() =>
    draftNotice?.kind === kind ? draftNotice : createInitialInput(kind, new Date()),
  );
  const hasBody = useDraftStore((draft) => draft.body.trim() !== '');
  const notice = buildNotice(input, { academy, language });

  return (
    <View style={styles.form}>
      <NoticeFields input={input} onChange={setInput} />
      <SegmentedControl
        options={[
          { value: 'ko', label: t('compose.notices.korean') },
          { value: 'en', label: t('compose.notices.english') },
        ]}
        value={language}
        onChange={setLanguage}
      />
      <MessageBubble body={notice.body} title={null} images={[]} />
      <Button
        label={t(hasBody ? 'compose.notices.replace' : 'compose.notices.use')}
        disabled={input.kind === 'announcement' && input.details.trim() === ''}
        onPress={() => onSubmit(notice)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg },
});
