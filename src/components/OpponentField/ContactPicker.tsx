import {useState, type ReactElement} from 'react';
import {IconButton} from 'components/IconButton';
import {Sheet} from 'components/Sheet';
import {useTranslation} from 'i18n';
import {ContactList, type ContactListProps} from './ContactList';

export function ContactPicker({
  selectedId,
  onSelect,
}: ContactListProps): ReactElement {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        testID="pick-contact"
        icon={selectedId ? 'account-check' : 'account-search-outline'}
        color={selectedId ? 'success' : 'textSecondary'}
        label={t('community.contacts.title')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        testID="contact-picker"
        visible={isOpen}
        title={t('community.contacts.title')}
        onClose={() => setIsOpen(false)}>
        <ContactList
          selectedId={selectedId}
          onSelect={contact => {
            setIsOpen(false);
            onSelect(contact);
          }}
        />
      </Sheet>
    </>
  );
}
