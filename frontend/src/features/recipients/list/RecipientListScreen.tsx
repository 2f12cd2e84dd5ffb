import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  BackHeader,
  confirmAction,
  EmptyState,
  hideToast,
  Screen,
  showToast,
  TextButton,
} from '../../../components';
import { formatPhone } from '../../../rules/phone';
import { colors, spacing } from '../../../theme';
import { OverLimitNotice } from '../OverLimitNotice';
import { SearchableList } from '../SearchableList';
import { countExcessRecipients } from '../draft/mergeRecipients';
import { useRecipientStore } from '../draft/recipientStore';
import { type LabelledRecipient, useLabelledRecipients } from '../draft/useLabelledRecipients';
import { createPersonMatcher } from '../personSearch';
import { DraftRecipientRow } from './DraftRecipientRow';

export function RecipientListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const recipients = useLabelledRecipients();
  const [query, setQuery] = useState('');
  const excessCount = countExcessRecipients(recipients);

  const matchingRecipients = useMemo(() => {
    const matchesPerson = createPersonMatcher(query);
    return recipients.filter(({ label, phone }) => matchesPerson(label, formatPhone(phone)));
  }, [recipients, query]);

  // Undo restores a snapshot, so it must not outlive this screen and overwrite later changes.
  useEffect(() => hideToast, []);

  const removeRecipient = useCallback(
    (phone: string, label: string): void => {
      const { entries, removeRecipients, replaceRecipients } = useRecipientStore.getState();
      removeRecipients([phone]);
      showToast({
        message: t('recipients.list.removed', { label }),
        action: { label: t('common.undo'), onPress: () => replaceRecipients(entries) },
      });
    },
    [t],
  );

  async function removeAllRecipients(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('recipients.list.removeAllTitle'),
      message: t('recipients.list.removeAllMessage'),
      confirmLabel: t('recipients.list.removeAll'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    useRecipientStore.getState().clearRecipients();
    navigation.goBack();
  }

  function renderRow({ item, index }: { item: LabelledRecipient; index: number }): ReactElement {
    return (
      <DraftRecipientRow
        label={item.label}
        phone={item.phone}
        source={item.source}
        isFirst={index === 0}
        isLast={index === matchingRecipients.length - 1}
        onRemove={removeRecipient}
      />
    );
  }

  if (recipients.length === 0) {
    return (
      <Screen header={<BackHeader title={t('recipients.list.title')} />} isScrollable>
        <EmptyState
          icon="users"
          title={t('recipients.list.emptyTitle')}
          message={t('recipients.list.emptyMessage')}
          action={{ label: t('recipients.list.backToMessage'), onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }

  const removeAllButton = (
    <TextButton
      label={t('recipients.list.removeAll')}
      color={colors.destructive}
      onPress={() => void removeAllRecipients()}
    />
  );

  return (
    <Screen
      header={
        <BackHeader
          title={t('recipients.list.count', { count: recipients.length })}
          action={removeAllButton}
        />
      }
    >
      {excessCount > 0 && (
        <View style={styles.notice}>
          <OverLimitNotice excessCount={excessCount} />
        </View>
      )}
      <SearchableList
        query={query}
        onQueryChange={setQuery}
        placeholder={t('recipients.contactPicker.search')}
        data={matchingRecipients}
        renderItem={renderRow}
        keyExtractor={({ phone }) => phone}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
