import { type ReactElement, type ReactNode, useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BackHeader, Screen } from '../../../components';
import { spacing } from '../../../theme';
import { SearchableList } from '../SearchableList';
import { createContactRecipient } from '../draft/conversions';
import type { DraftRecipient } from '../draft/mergeRecipients';
import { useRecipientStore } from '../draft/recipientStore';
import { createPersonMatcher } from '../personSearch';
import { PickerFooter } from '../picker/PickerFooter';
import { ContactRow } from './ContactRow';
import type { ContactOption } from './contactOptions';

type Props = { options: ContactOption[]; notice: ReactNode };

function readDraftContacts(): DraftRecipient[] {
  return useRecipientStore.getState().entries.filter(({ source }) => source === 'contact');
}

export function ContactPicker({ options, notice }: Props): ReactElement {
  const { t } = useTranslation();
  const [selectedEntries, setSelectedEntries] = useState(readDraftContacts);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);

  const matchingOptions = useMemo(() => {
    const matchesPerson = createPersonMatcher(deferredQuery);
    return options.filter(({ name, displayNumber }) => matchesPerson(name, displayNumber));
  }, [options, deferredQuery]);

  const toggleNumber = useCallback((phone: string, name: string): void => {
    setSelectedEntries((entries) =>
      entries.some((entry) => entry.phone === phone)
        ? entries.filter((entry) => entry.phone !== phone)
        : [...entries, createContactRecipient(phone, name)],
    );
  }, []);

  function renderRow({ item, index }: { item: ContactOption; index: number }): ReactElement {
    return (
      <ContactRow
        option={item}
        isSelected={selectedEntries.some(({ phone }) => phone === item.phone)}
        isFirst={index === 0}
        isLast={index === matchingOptions.length - 1}
        onToggle={toggleNumber}
      />
    );
  }

  return (
    <Screen
      header={<BackHeader title={t('recipients.contactPicker.title')} />}
      footer={<PickerFooter source="contact" selectedEntries={selectedEntries} />}
    >
      <SearchableList
        query={query}
        onQueryChange={setQuery}
        placeholder={t('recipients.contactPicker.search')}
        data={matchingOptions}
        renderItem={renderRow}
        keyExtractor={({ key }) => key}
        ListHeaderComponent={notice ? <View style={styles.notice}>{notice}</View> : null}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { paddingBottom: spacing.md },
});
